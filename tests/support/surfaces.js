import { createEvent } from "../../lib/agenda/commands.js";
import { getEventValues } from "../../lib/agenda/eventForm.js";
import { createI18n } from "../../lib/i18n/createI18n.js";
import { getFormatters } from "../../lib/i18n/formatters.js";
import { startTimer } from "../../lib/pomodoro/commands.js";
import { buildCountdown } from "../../lib/surfaces/countdown.js";
import { buildMyDayTimeline } from "../../lib/surfaces/myDay.js";
import { saveTask } from "../../lib/tasks/commands.js";
import { createTestAccount } from "./accounts.js";

export function createTranslator(language = "en") {
  return { t: createI18n(language).t, ...getFormatters(language) };
}

export function addEvent(context, { start, end, ...fields }) {
  const instants = { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  return createEvent(context, getEventValues({ timeZone: "Europe/Paris", ...instants, ...fields }));
}

/** Returns an account at 10:00 on 8 January 2027, with two appointments and two tasks due. */
export async function createPlannedAccount() {
  const context = await createTestAccount();
  await addEvent(context, {
    title: "Site survey",
    start: "2027-01-08T10:00Z",
    end: "2027-01-08T11:00Z",
  });
  await addEvent(context, {
    title: "Call Berthaud",
    start: "2027-01-08T14:30Z",
    end: "2027-01-08T15:00Z",
  });
  await saveTask(context, { title: "Send the map", dueDate: "2027-01-07" });
  await saveTask(context, { title: "Order stakes", dueDate: "2027-01-08" });
  return context;
}

/** Returns an account whose 25-minute timer started at 10:00 on the task "Draw the map". */
export async function createTimedAccount() {
  const context = await createTestAccount();
  const task = await saveTask(context, { title: "Draw the map" });
  await startTimer(context, { taskId: task.id });
  return context;
}

export function getTimeline({ store, services }, language) {
  return buildMyDayTimeline(store.getState(), services.clock.getNow(), createTranslator(language));
}

export function getCountdown({ store, services }, language) {
  return buildCountdown(store.getState(), services.clock.getNow(), createTranslator(language));
}

/** Returns the texts of a timeline entry, one per line of the widget. */
export function listLines({ props: { heading, message, sections } }) {
  const sectionLines = sections.flatMap((section) => [
    section.heading,
    ...section.rows.map(({ label, title }) => `${label} ${title}`.trim()),
  ]);
  return [heading, message, ...sectionLines].filter(Boolean);
}

/** Returns `node` and its descendants, for the layout tree of either platform. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

export function listNodeProps(node, name) {
  return listNodes(node).flatMap(({ props }) => props[name] ?? []);
}
