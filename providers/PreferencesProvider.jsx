import { createContext, use, useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n, resolveLanguage } from "../lib/i18n/createI18n.js";
import { DEFAULT_PREFERENCES, readPreferences, writePreferences } from "../lib/preferences.js";
import { useServices } from "./ServicesProvider.jsx";

const PreferencesContext = createContext(null);

/** Returns `{ preferences, updatePreferences(fields) }`. */
export function usePreferences() {
  return use(PreferencesContext);
}

export default function PreferencesProvider({ children }) {
  const { keyValueStorage, locale } = useServices();
  const [preferences, setPreferences] = useState(null);
  const language = resolveLanguage(preferences?.language, locale.getLanguages());
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    // The storage-failure screen needs a language and a theme, so unreadable storage gets defaults.
    readPreferences(keyValueStorage).then(setPreferences, () =>
      setPreferences(DEFAULT_PREFERENCES),
    );
  }, [keyValueStorage]);

  const value = useMemo(
    () => ({
      preferences,
      async updatePreferences(fields) {
        const nextPreferences = { ...preferences, ...fields };
        await writePreferences(keyValueStorage, nextPreferences);
        setPreferences(nextPreferences);
      },
    }),
    [keyValueStorage, preferences],
  );

  if (!preferences) return null;
  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </PreferencesContext>
  );
}
