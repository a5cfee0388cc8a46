import { groupItems, memoizeByObject, sortAscending, sortDescending } from "../collections.js";
import { getContactSearchText, selectContactName } from "../contacts/selectors.js";
import { sortDocuments } from "../documents/selectors.js";
import { selectIsQuoteAccepted } from "../documents/summaries.js";
import { createMatcher, normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";
import { isPastDue } from "./plan.js";

const STATUS_ORDER = ["active", "planned", "done"];

/** Sorts active, planned, then done missions; each status by deadline, then the newest first. */
function sortMissions(missions) {
  return sortAscending(
    sortDescending(missions, (mission) => mission.createdAt),
    ({ status, deadline }) =>
      `${STATUS_ORDER.indexOf(status)} ${status === "done" ? "" : (deadline ?? "none")}`,
  );
}

export const selectMissions = createSelector(["missions"], (missions) =>
  sortMissions(missions.rows),
);

export function selectContactMissions(state, contactId) {
  return sortMissions(state.missions.findRows("contactId", contactId));
}

export function selectQuoteMission(state, quoteId) {
  return state.missions.findRows("quoteId", quoteId)[0];
}

/** Returns the accepted quotes of a contact that have no mission. */
export function selectLinkableQuotes(state, contactId) {
  const isLinkable = ({ id }) => selectIsQuoteAccepted(state, id) && !selectQuoteMission(state, id);
  return sortDocuments(state.documents.findRows("contactId", contactId).filter(isLinkable));
}

export function isMissionOverdue({ status, deadline }, today) {
  return isPastDue({ done: status === "done", dueDate: deadline }, today);
}

/** Returns a mission's client name and quote number, each "" if there is none. */
export function selectMissionLabels(state, mission) {
  return {
    clientName: selectContactName(state, mission.contactId),
    quoteNumber: state.documents.get(mission.quoteId)?.number ?? "",
  };
}

const getTitleSearchText = memoizeByObject((mission) => normalizeText(mission.title));

export function selectMissionSearchText({ contacts, documents }, mission) {
  const contact = contacts.get(mission.contactId);
  const quoteNumber = documents.get(mission.quoteId)?.number ?? "";
  const contactText = contact ? getContactSearchText(contact) : "";
  return `${getTitleSearchText(mission)} ${quoteNumber.toLowerCase()} ${contactText}`;
}

function groupByClient(tables, missions) {
  const groups = [...groupItems(missions, (mission) => mission.contactId)].map(([id, rows]) => ({
    id,
    title: selectContactName(tables, id),
    rows,
  }));
  return sortAscending(groups, ({ title }) => normalizeText(title));
}

function groupByQuote({ documents }, missions) {
  const getQuoteNumber = (mission) => documents.get(mission.quoteId)?.number ?? "";
  const groups = [...groupItems(missions, getQuoteNumber)].map(([title, rows]) => ({
    id: `quote:${title}`,
    title,
    rows,
  }));
  return sortDescending(groups, ({ title }) => title);
}

/**
 * Returns `{ id, title, rows }` groups of the missions that match `query` and `status`, which can
 * also be "current" (not done) or "all". `grouping` is "client" or "quote".
 */
export const selectMissionGroups = createSelector(
  ["missions", "contacts", "documents"],
  (missions, contacts, documents, grouping, status, query) => {
    const tables = { contacts, documents };
    const statuses = { all: STATUS_ORDER, current: ["active", "planned"] }[status] ?? [status];
    const isMatch = createMatcher(query);
    const matches = statuses
      .flatMap((name) => missions.findRows("status", name))
      .filter((mission) => query === "" || isMatch(selectMissionSearchText(tables, mission)));
    const groupMissions = grouping === "client" ? groupByClient : groupByQuote;
    return groupMissions(tables, sortMissions(matches));
  },
);
