// SKELETON
export default function NextDeclaration() {
  return null;
}
