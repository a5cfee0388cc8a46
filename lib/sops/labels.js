import { getCalendarDate } from "../../functions/domain/dates.js";

export function getSopTitle(t, { title }) {
  return title.trim() || t("sops.untitled");
}

export function getUpdateLabel(t, { updatedAt }, { timeZone }) {
  return t("sops.updatedOn", { date: getCalendarDate(updatedAt, timeZone) });
}
