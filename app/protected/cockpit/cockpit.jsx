import UpcomingAppointments from "../../../components/agenda/UpcomingAppointments.jsx";
import CockpitFigures from "../../../components/cockpit/CockpitFigures.jsx";
import CockpitHeader from "../../../components/cockpit/CockpitHeader.jsx";
import FirstSteps from "../../../components/cockpit/FirstSteps.jsx";
import OverpaidInvoices from "../../../components/cockpit/OverpaidInvoices.jsx";
import QuotesToInvoice from "../../../components/cockpit/QuotesToInvoice.jsx";
import ToolTiles from "../../../components/cockpit/ToolTiles.jsx";
import UnpaidInvoices from "../../../components/cockpit/UnpaidInvoices.jsx";
import DueFollowUps from "../../../components/contacts/DueFollowUps.jsx";
import FinanceAlerts from "../../../components/finance/FinanceAlerts.jsx";
import NextDeclaration from "../../../components/finance/NextDeclaration.jsx";
import InAppReminders from "../../../components/reminders/InAppReminders.jsx";
import SyncNotices from "../../../components/sync/SyncNotices.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useToday } from "../../../hooks/useToday.js";

export default function CockpitScreen({ navigation }) {
  const { t } = useI18n();
  const today = useToday();
  return (
    <Screen>
      <CockpitHeader today={today} />
      <ScrollBody>
        <SyncNotices />
        <InAppReminders />
        <FinanceAlerts today={today} />
        <CockpitFigures today={today} />
        <FirstSteps />
        <ToolTiles />
        <OverpaidInvoices today={today} />
        <UnpaidInvoices today={today} />
        <QuotesToInvoice today={today} />
        <DueFollowUps today={today} />
        <NextDeclaration today={today} />
        <UpcomingAppointments />
      </ScrollBody>
      <FloatingButton
        label={t("documents.new.quote")}
        onPress={() => navigation.navigate("Document", { type: "quote" })}
      />
    </Screen>
  );
}
