export const DEADLINE_ICONS = {
  declaration: "percent",
  mission: "flag",
  deliverable: "package",
  followUp: "phone",
  task: "check-square",
};

export const DEADLINE_TONE = "amber";

/** The width of the hour labels, to which the rows above the hour grid align. */
export const HOUR_GUTTER_WIDTH = 40;

/** Grid cells have a fixed size, so their text follows the system's size only up to this factor. */
export const MAX_GRID_FONT_SCALE = 1.2;

export function getOccurrenceTone({ externalId, contactId, missionId }) {
  if (externalId) return "purple";
  return contactId || missionId ? "accent" : "blue";
}
