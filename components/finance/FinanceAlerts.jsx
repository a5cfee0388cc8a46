// SKELETON
export default function FinanceAlerts() {
  return null;
}
