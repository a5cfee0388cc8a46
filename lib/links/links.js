import { isCalendarDate } from "../../functions/domain/dates.js";

export const LINK_SCHEME = "alidade";

const URL_PATTERN = new RegExp(`^${LINK_SCHEME}:/*([^?#]*?)/?(?:\\?([^#]*))?(?:#.*)?$`, "i");

function isInstant(text) {
  return new Date(text).toJSON() === text;
}

/**
 * Every link that opens the app. `row` is the query parameter that must name an existing row,
 * `optionalParams` validates the other parameters, and `actionParams` are the fixed route params
 * of a link that starts something new.
 */
const LINKS = [
  { path: "cockpit", routeName: "Cockpit", isTab: true },
  { path: "agenda", routeName: "Agenda", isTab: true, optionalParams: { date: isCalendarDate } },
  { path: "tasks/new", routeName: "Tasks", isTab: true, actionParams: { quickAdd: true } },
  { path: "tasks", routeName: "Tasks", isTab: true },
  { path: "quotes/new", routeName: "Document", actionParams: { type: "quote" } },
  { path: "document", routeName: "Document", row: { table: "documents", param: "documentId" } },
  { path: "contact", routeName: "Contact", row: { table: "contacts", param: "contactId" } },
  { path: "mission", routeName: "Mission", row: { table: "missions", param: "missionId" } },
  {
    path: "event",
    routeName: "Event",
    row: { table: "events", param: "eventId" },
    optionalParams: { start: isInstant },
  },
  { path: "pomodoro", routeName: "Pomodoro" },
  { path: "declarations", routeName: "Declarations" },
];

const COCKPIT_TARGET = { routeName: "Cockpit", params: {}, isTab: true, isAction: false };

/** Tells whether `params` holds every entry of `expectedParams`. */
export function containsParams(params, expectedParams = {}) {
  return Object.entries(expectedParams).every(([name, value]) => params?.[name] === value);
}

/** Returns the URL that opens `routeName` with `params`. */
export function buildLink(routeName, params = {}) {
  const link = LINKS.find(
    (candidate) =>
      candidate.routeName === routeName && containsParams(params, candidate.actionParams),
  );
  if (!link) throw new Error(`No link is defined for routeName "${routeName}"`);

  const paramNames = [link.row?.param, ...Object.keys(link.optionalParams ?? {})];
  const query = new URLSearchParams(
    Object.entries(params).filter(([name, value]) => value && paramNames.includes(name)),
  ).toString();
  return `${LINK_SCHEME}://${link.path}${query && `?${query}`}`;
}

/**
 * Returns the `{ routeName, params, isTab, isAction }` that `url` opens. Any app can send a URL, so
 * invalid parameters are dropped. An unknown path gives the Cockpit, and so does an absent row,
 * with `isRowMissing`.
 */
export function resolveLink(state, url) {
  const [, path, query = ""] = URL_PATTERN.exec(url) ?? [];
  const link = LINKS.find((candidate) => candidate.path === path?.toLowerCase());
  if (!link) return COCKPIT_TARGET;

  const { routeName, isTab = false, actionParams, optionalParams = {}, row } = link;
  const queryParams = new URLSearchParams(query);
  const params = { ...actionParams };
  if (row) {
    const linkedRow = state[row.table].get(queryParams.get(row.param));
    if (!linkedRow || linkedRow.deletedAt) return { ...COCKPIT_TARGET, isRowMissing: true };
    params[row.param] = linkedRow.id;
  }
  for (const [name, isValid] of Object.entries(optionalParams)) {
    const value = queryParams.get(name);
    if (value && isValid(value)) params[name] = value;
  }
  return { routeName, params, isTab, isAction: Boolean(actionParams) };
}
