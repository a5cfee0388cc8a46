// SKELETON
export default function ReversalSheet() {
  return null;
}
