import FeedSection from "../../../components/agenda/calendarSync/FeedSection.jsx";
import ImportForm from "../../../components/agenda/calendarSync/ImportForm.jsx";
import ImportStatus from "../../../components/agenda/calendarSync/ImportStatus.jsx";
import Card from "../../../components/ui/Card.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import Section from "../../../components/ui/Section.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectImportUrl } from "../../../lib/agenda/calendarImport.js";

export default function CalendarSyncScreen() {
  const { t } = useI18n();
  const importUrl = useStore(selectImportUrl);

  return (
    <Screen>
      <StackHeader title={t("calendarSync.title")} />
      <FormBody>
        <FeedSection />
        <Section title={t("calendarSync.import.title")}>
          <Card>{importUrl ? <ImportStatus url={importUrl} /> : <ImportForm />}</Card>
        </Section>
      </FormBody>
    </Screen>
  );
}
