import { createContext, use } from "react";

const AccountContext = createContext(null);

/** Returns the `context` that commands take: `{ uid, services, store, sync }`. */
export function useAccount() {
  return use(AccountContext);
}

export default function AccountProvider({ context, children }) {
  return <AccountContext value={context}>{children}</AccountContext>;
}
