// SKELETON
export default function LinkProvider({ children }) {
  return children;
}
