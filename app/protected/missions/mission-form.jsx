import MissionClientFields from "../../../components/missions/MissionClientFields.jsx";
import RateFields from "../../../components/missions/RateFields.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import ChoiceField from "../../../components/ui/ChoiceField.jsx";
import DateField from "../../../components/ui/DateField.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import TextField from "../../../components/ui/TextField.jsx";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useRowForm } from "../../../hooks/useRowForm.js";
import { useStore } from "../../../hooks/useStore.js";
import { saveMission } from "../../../lib/missions/commands.js";
import {
  buildRateValues,
  EMPTY_MISSION,
  MISSION_STATUSES,
  missionSchema,
} from "../../../lib/missions/schemas.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";

/** Edits the mission `route.params.missionId`, or creates one for the optional `contactId`. */
export default function MissionFormScreen({ navigation, route }) {
  const { missionId, contactId = null } = route.params ?? {};
  const i18n = useI18n();
  const { t, buildOptions } = i18n;
  const context = useAccount();
  const mission = useStore(selectRow, "missions", missionId) ?? { ...EMPTY_MISSION, contactId };
  const form = useRowForm({
    initialValues: { ...mission, ...buildRateValues(mission, i18n) },
    schema: missionSchema,
    async onSubmit(fields) {
      const { id } = await saveMission(context, fields);
      if (missionId) navigation.goBack();
      else navigation.replace("Mission", { missionId: id });
    },
  });
  useDiscardGuard(form);

  return (
    <Screen>
      <StackHeader title={t(missionId ? "missions.edit" : "missions.new")} />
      <FormBody footer={<Button label={t("common.save")} onPress={form.submit} />}>
        <Card>
          <TextField
            label={t("missions.name")}
            autoFocus={!missionId}
            {...form.getField("title")}
          />
          {!mission.quoteId && <MissionClientFields form={form} />}
          <DateField
            isOptional
            label={t("missions.deadline")}
            placeholder={t("common.optional")}
            {...form.getField("deadline")}
          />
          <ChoiceField
            label={t("missions.status")}
            options={buildOptions("missions.statuses", MISSION_STATUSES)}
            {...form.getField("status")}
          />
        </Card>
        <Card>
          <RateFields form={form} />
          <Text variant="metadata" color="muted">
            {t("missions.rateHint")}
          </Text>
        </Card>
      </FormBody>
    </Screen>
  );
}
