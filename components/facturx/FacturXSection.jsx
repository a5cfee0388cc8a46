// SKELETON
export default function FacturXSection() {
  return null;
}
