import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectMissionDocuments } from "../../lib/missions/figures.js";
import { selectMissionTasks } from "../../lib/tasks/selectors.js";
import { selectMissionEntries } from "../../lib/timeEntries/selectors.js";
import DocumentRow from "../documents/DocumentRow.jsx";
import TaskRow from "../tasks/TaskRow.jsx";
import TaskSheet from "../tasks/TaskSheet.jsx";
import TimeEntryRow from "../timeEntries/TimeEntryRow.jsx";
import TimeEntrySheet from "../timeEntries/TimeEntrySheet.jsx";
import AddButton from "../ui/AddButton.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";

/** The tasks, time entries and documents of a mission. */
export default function MissionActivity({ mission, today }) {
  const { t } = useI18n();
  const missionId = mission.id;
  const tasks = useStore(selectMissionTasks, missionId);
  const entries = useStore(selectMissionEntries, missionId);
  const documents = useStore(selectMissionDocuments, mission);
  const [editedTask, setEditedTask] = useState(null);
  const [editedEntry, setEditedEntry] = useState(null);

  return (
    <>
      <Section
        title={t("missions.tasks")}
        action={<AddButton label={t("tasks.new")} onPress={() => setEditedTask({ missionId })} />}
      >
        <PagedRowGroup
          items={tasks}
          emptyText={t("missions.noTasks")}
          renderItem={(task) => <TaskRow task={task} today={today} onEdit={setEditedTask} />}
        />
      </Section>
      <Section
        title={t("tasks.views.time")}
        action={
          <AddButton label={t("tasks.time.new")} onPress={() => setEditedEntry({ missionId })} />
        }
      >
        <PagedRowGroup
          items={entries}
          initialCount={3}
          emptyText={t("missions.noTime")}
          renderItem={(entry) => <TimeEntryRow entry={entry} onEdit={setEditedEntry} />}
        />
      </Section>
      {documents.length > 0 && (
        <Section title={t("common.tabs.Documents.full")}>
          <PagedRowGroup
            items={documents}
            initialCount={3}
            renderItem={({ id }) => <DocumentRow isClientHidden documentId={id} today={today} />}
          />
        </Section>
      )}
      {editedTask && <TaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
      {editedEntry && (
        <TimeEntrySheet entry={editedEntry} today={today} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
