import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import {
  getProjectFields,
  NO_PROJECT_FIELDS,
  selectCurrentProjects,
  selectProject,
} from "../../lib/tasks/projects.js";
import Pill from "../ui/Pill.jsx";
import PillRow from "../ui/PillRow.jsx";
import ProjectSheet from "./ProjectSheet.jsx";

const MAX_PILL_COUNT = 20;

/** Selects the `{ project, missionId }` of new tasks. Tapping the selected pill clears it. */
export default function ProjectPills({ value, onChange }) {
  const { t } = useI18n();
  const selectedProject = useStore(selectProject, value);
  const projects = useStore(selectCurrentProjects).slice(0, MAX_PILL_COUNT);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isListed =
    selectedProject.name === "" || projects.some(({ id }) => id === selectedProject.id);

  return (
    <>
      <PillRow isScrollable role="radiogroup" aria-label={t("tasks.project.label")}>
        <Pill label={t("tasks.project.other")} onPress={() => setIsSheetOpen(true)} />
        {(isListed ? projects : [selectedProject, ...projects]).map((project) => {
          const isSelected = project.id === selectedProject.id;
          return (
            <Pill
              key={project.id}
              label={[project.name, project.clientName].filter(Boolean).join(" · ")}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? NO_PROJECT_FIELDS : getProjectFields(project))}
            />
          );
        })}
      </PillRow>
      {isSheetOpen && (
        <ProjectSheet
          value={value.project}
          onSelect={(project) => onChange({ project, missionId: null })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
