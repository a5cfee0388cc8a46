import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import Section from "../../../components/ui/Section.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";

const TOPICS = ["tracking", "storage", "account", "permissions", "sharing", "rights"];

export default function PrivacyScreen() {
  const { t } = useI18n();
  return (
    <Screen>
      <StackHeader title={t("settings.rows.Privacy.title")} />
      <ScrollBody maxWidth={MAX_FORM_WIDTH}>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`settings.privacy.${topic}.title`)}>
            <Text>{t(`settings.privacy.${topic}.text`)}</Text>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
