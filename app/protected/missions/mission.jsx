import MissionActivity from "../../../components/missions/MissionActivity.jsx";
import MissionFigures from "../../../components/missions/MissionFigures.jsx";
import MissionPlan from "../../../components/missions/MissionPlan.jsx";
import MissionSummary from "../../../components/missions/MissionSummary.jsx";
import DeleteButton from "../../../components/ui/DeleteButton.jsx";
import DeletedRowScreen from "../../../components/ui/DeletedRowScreen.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { deleteMission } from "../../../lib/missions/commands.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

export default function MissionScreen({ navigation, route }) {
  const { missionId } = route.params;
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const today = useToday();
  const mission = useStore(selectRow, "missions", missionId);
  if (!mission) return <DeletedRowScreen title={t("missions.mission")} />;

  async function handleDelete() {
    await deleteMission(context, missionId);
    showMessage(t("missions.deleted"));
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={mission.title}
        action={
          <IconButton
            icon="edit-2"
            label={t("missions.edit")}
            onPress={() => navigation.navigate("MissionForm", { missionId })}
          />
        }
      />
      <ScrollBody maxWidth={MAX_FORM_WIDTH}>
        <MissionSummary mission={mission} today={today} />
        <MissionFigures mission={mission} />
        <MissionPlan missionId={missionId} today={today} />
        <MissionActivity mission={mission} today={today} />
        <DeleteButton
          label={t("missions.delete")}
          message={t("missions.deleteMessage")}
          onDelete={handleDelete}
        />
      </ScrollBody>
    </Screen>
  );
}
