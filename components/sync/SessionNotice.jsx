import { useI18n } from "../../hooks/useI18n.js";
import { useSession } from "../../providers/SessionProvider.jsx";
import Banner from "../ui/Banner.jsx";

/** Says why the last session ended, unless the user signed out. */
export default function SessionNotice() {
  const { t } = useI18n();
  const { endReason } = useSession();
  if (!endReason || endReason === "signedOut") return null;
  return <Banner message={t(`account.sessionEnd.${endReason}`)} />;
}
