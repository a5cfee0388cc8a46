import { useI18n } from "../../hooks/useI18n.js";
import { LANGUAGES } from "../../lib/i18n/createI18n.js";
import { usePreferences } from "../../providers/PreferencesProvider.jsx";
import Card from "../ui/Card.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";

const THEMES = ["system", "light", "dark"];

export default function AppearanceFields() {
  const { t, buildOptions } = useI18n();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <Card>
      <ChoiceField
        label={t("settings.language")}
        options={buildOptions("settings.languages", ["system", ...LANGUAGES])}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <ChoiceField
        label={t("settings.theme")}
        options={buildOptions("settings.themes", THEMES)}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
    </Card>
  );
}
