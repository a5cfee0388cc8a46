import { createSelector } from "../store/createSelector.js";
import { selectMissionLabels, selectMissions, selectMissionSearchText } from "./selectors.js";

function buildMissionOption(tables, mission) {
  const { clientName, quoteNumber } = selectMissionLabels(tables, mission);
  return {
    value: mission.id,
    label: mission.title,
    subtitle: [clientName, quoteNumber].filter(Boolean).join(" · "),
    searchText: selectMissionSearchText(tables, mission),
  };
}

/** Returns the picker options of every mission, the active ones first. */
export const selectMissionOptions = createSelector(
  ["missions", "contacts", "documents"],
  (missions, contacts, documents) =>
    selectMissions({ missions }).map((row) => buildMissionOption({ contacts, documents }, row)),
);
