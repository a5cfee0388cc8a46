import Button from "../components/ui/Button.jsx";
import { useI18n } from "../hooks/useI18n.js";
import { useServices } from "../providers/ServicesProvider.jsx";
import { DEMO_LOGIN } from "./logins.js";

const LABELS = { fr: "Ouvrir le compte de démonstration", en: "Open the demo account" };

export default function DemoSignInButton() {
  const { language } = useI18n();
  const { auth } = useServices();
  return (
    <Button
      variant="secondary"
      icon="play"
      label={LABELS[language]}
      onPress={() => auth.signIn(DEMO_LOGIN)}
    />
  );
}
