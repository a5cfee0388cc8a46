import { useI18n } from "../../hooks/useI18n.js";
import { useRowForm } from "../../hooks/useRowForm.js";
import { useStore } from "../../hooks/useStore.js";
import { deletePhase, movePhase, savePhase, selectPhases } from "../../lib/missions/plan.js";
import { phaseSchema } from "../../lib/missions/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import DeleteButton from "../ui/DeleteButton.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import IconButton from "../ui/IconButton.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

function PhaseOrder({ phase }) {
  const { t } = useI18n();
  const context = useAccount();
  const phases = useStore(selectPhases, phase.missionId);
  const number = phases.findIndex(({ id }) => id === phase.id) + 1;
  if (phases.length < 2) return null;
  return (
    <Row isSpread>
      <Text variant="label">{t("missions.phase.position", { number, total: phases.length })}</Text>
      <Row>
        <IconButton
          icon="arrow-up"
          label={t("missions.phase.moveUp")}
          isDisabled={number === 1}
          onPress={() => movePhase(context, phase.id, -1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("missions.phase.moveDown")}
          isDisabled={number === phases.length}
          onPress={() => movePhase(context, phase.id, 1)}
        />
      </Row>
    </Row>
  );
}

/** Edits `phase`, or creates one in `phase.missionId` if it has no id. */
export default function PhaseSheet({ phase, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const form = useRowForm({
    initialValues: { title: "", ...phase },
    schema: phaseSchema,
    onSubmit: (fields) => savePhase(context, fields).then(onClose),
  });
  return (
    <FormSheet
      title={t(phase.id ? "missions.phase.edit" : "missions.phase.new")}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t("missions.phase.title")}
        autoFocus={!phase.id}
        onSubmit={form.submit}
        {...form.getField("title")}
      />
      {phase.id && (
        <>
          <PhaseOrder phase={phase} />
          <DeleteButton
            label={t("missions.phase.delete")}
            message={t("missions.phase.deleteMessage")}
            onDelete={() => deletePhase(context, phase.id).then(onClose)}
          />
        </>
      )}
    </FormSheet>
  );
}
