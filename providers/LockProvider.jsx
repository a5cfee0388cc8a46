import { createContext, use } from "react";

const LockContext = createContext(false);

/** Tells whether the lock currently hides the screens. */
export function useIsConcealed() {
  return use(LockContext);
}

export default function LockProvider({ isConcealed, children }) {
  return <LockContext value={isConcealed}>{children}</LockContext>;
}
