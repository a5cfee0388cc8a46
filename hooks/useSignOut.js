// SKELETON
import { useServices } from "../providers/ServicesProvider.jsx";

export function useSignOut() {
  return useServices().auth.signOut;
}
