import AppearanceFields from "../../../components/settings/AppearanceFields.jsx";
import LockSwitch from "../../../components/settings/LockSwitch.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import RowGroup from "../../../components/ui/RowGroup.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import Section from "../../../components/ui/Section.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useSignOut } from "../../../hooks/useSignOut.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { useUser } from "../../../providers/SessionProvider.jsx";

export default function SettingsScreen({ navigation }) {
  const { t } = useI18n();
  const user = useUser();
  const signOut = useSignOut();

  function renderLink(routeName, icon, tone) {
    const title = t(`settings.rows.${routeName}.title`);
    return (
      <ListRow
        icon={icon}
        tone={tone}
        label={title}
        title={title}
        subtitle={t(`settings.rows.${routeName}.subtitle`)}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t("cockpit.settings")} />
      <ScrollBody maxWidth={MAX_FORM_WIDTH}>
        <Section title={t("settings.sections.business")}>
          <RowGroup>
            {renderLink("BusinessDetails", "briefcase")}
            {renderLink("ContributionRate", "percent")}
            {renderLink("ReminderSettings", "bell")}
            {renderLink("CalendarSync", "globe")}
          </RowGroup>
        </Section>
        <Section title={t("settings.sections.phone")}>
          <LockSwitch />
          <AppearanceFields />
        </Section>
        <Section title={t("settings.sections.data")}>
          <RowGroup>
            {renderLink("SyncStatus", "refresh-cw")}
            {renderLink("DataExport", "download")}
            {renderLink("Privacy", "shield")}
          </RowGroup>
        </Section>
        <Section title={t("settings.sections.account")}>
          <RowGroup>
            <ListRow
              icon="log-out"
              label={t("auth.signOut")}
              title={t("auth.signOut")}
              subtitle={user.email}
              onPress={signOut}
            />
            {renderLink("DeleteAccount", "trash-2", "red")}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
