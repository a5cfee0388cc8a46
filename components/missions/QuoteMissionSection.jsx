// SKELETON
export default function QuoteMissionSection() {
  return null;
}
