import { useState } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import {
  saveDeliverable,
  savePhase,
  selectDeliverables,
  selectPhases,
} from "../../lib/missions/plan.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import DueCheckRow from "../tasks/DueCheckRow.jsx";
import Button from "../ui/Button.jsx";
import CheckRow from "../ui/CheckRow.jsx";
import Columns from "../ui/Columns.jsx";
import IconButton from "../ui/IconButton.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";
import DeliverableSheet from "./DeliverableSheet.jsx";
import PhaseSheet from "./PhaseSheet.jsx";

function DeliverableList({ missionId, phaseId, today, onEdit }) {
  const context = useAccount();
  const deliverables = useStore(selectDeliverables, missionId, phaseId);
  return (
    <PagedRowGroup
      items={deliverables}
      initialCount={10}
      renderItem={(deliverable) => (
        <DueCheckRow
          item={deliverable}
          today={today}
          title={deliverable.title}
          onChange={(done) => saveDeliverable(context, { id: deliverable.id, done })}
          onPress={() => onEdit(deliverable)}
        />
      )}
    />
  );
}

/** The deliverables without a phase, then each phase in order with its deliverables. */
export default function MissionPlan({ missionId, today }) {
  const { t } = useI18n();
  const context = useAccount();
  const phases = useStore(selectPhases, missionId);
  const [editedPhase, setEditedPhase] = useState(null);
  const [editedDeliverable, setEditedDeliverable] = useState(null);
  const listProps = { missionId, today, onEdit: setEditedDeliverable };

  return (
    <Section title={t("missions.plan")}>
      <DeliverableList phaseId={null} {...listProps} />
      {phases.map((phase, index) => (
        <View key={phase.id}>
          <CheckRow
            title={`${index + 1}. ${phase.title}`}
            isDone={phase.done}
            onChange={(done) => savePhase(context, { id: phase.id, done })}
            onPress={() => setEditedPhase(phase)}
            trailing={
              <IconButton
                variant="plain"
                icon="plus"
                label={t("missions.deliverable.newInPhase", { title: phase.title })}
                onPress={() => setEditedDeliverable({ missionId, phaseId: phase.id })}
              />
            }
          />
          <DeliverableList phaseId={phase.id} {...listProps} />
        </View>
      ))}
      <Columns minWidth={150}>
        <Button
          variant="outline"
          icon="plus"
          label={t("missions.phase.new")}
          onPress={() => setEditedPhase({ missionId })}
        />
        <Button
          variant="outline"
          icon="plus"
          label={t("missions.deliverable.new")}
          onPress={() => setEditedDeliverable({ missionId })}
        />
      </Columns>
      {editedPhase && <PhaseSheet phase={editedPhase} onClose={() => setEditedPhase(null)} />}
      {editedDeliverable && (
        <DeliverableSheet
          deliverable={editedDeliverable}
          onClose={() => setEditedDeliverable(null)}
        />
      )}
    </Section>
  );
}
