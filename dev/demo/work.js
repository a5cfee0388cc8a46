import { addCalendarDays } from "../../functions/domain/dates.js";
import { sortDescending } from "../../lib/collections.js";
import { EMPTY_MISSION } from "../../lib/missions/schemas.js";
import { EMPTY_TASK } from "../../lib/tasks/schemas.js";

const PHASE_TITLES = ["Terrain et collecte", "Restitution"];
const TASK_TITLES = [
  "Récupérer le cadastre et les orthophotos",
  "Nettoyer les points GPS",
  "Mettre en page les cartes",
  "Relire le rapport",
];
const INTERNAL_TASKS = [
  { project: "Administratif", title: "Renouveler l’assurance RC Pro", dueOffset: -2 },
  { project: "Administratif", title: "Classer les notes de frais", dueOffset: 0 },
  { project: "Prospection", title: "Répondre à l’appel d’offres du parc naturel", dueOffset: 6 },
];
const FOLLOW_UP_NOTES = [
  "Rappeler après le vote du budget",
  "Envoyer des exemples d’atlas",
  "Proposer la mise à jour annuelle des plans",
];
const OPEN_FOLLOW_UP_OFFSETS = [-3, 0, 9];
const JOBS_PER_MISSION = 2;
const MISSION_DAY_COUNT = 24;
const MIN_ACTIVE_MISSION_COUNT = 2;

function addTask({ addRow }, date, fields) {
  const createdAt = `${date}T08:00:00.000Z`;
  return addRow("tasks", {
    ...EMPTY_TASK,
    done: false,
    doneAt: fields.done ? createdAt : null,
    createdAt,
    ...fields,
  });
}

function addTimeEntry({ addRow }, task, date, minutes) {
  const start = `${date}T08:00:00.000Z`;
  const { id: taskId, missionId, project } = task;
  const source = minutes === 25 ? "pomodoro" : "manual";
  addRow("timeEntries", {
    taskId,
    missionId,
    project,
    note: "",
    start,
    minutes,
    source,
    createdAt: start,
  });
}

function addPlan({ addRow }, mission, quote) {
  quote.lines.forEach(({ description }, position) => {
    const step = {
      missionId: mission.id,
      position,
      done: mission.status === "done" || position === 0,
    };
    const phase = addRow("phases", { ...step, title: PHASE_TITLES[position] });
    const dueDate = addCalendarDays(mission.deadline, position === 0 ? -14 : -2);
    addRow("deliverables", { ...step, phaseId: phase.id, title: description, dueDate });
  });
}

/** `recency` is 0 for the latest mission. */
function addQuoteMission(generator, quote, recency) {
  const { addRow, today, getInteger } = generator;
  const endDate = addCalendarDays(quote.issueDate, MISSION_DAY_COUNT);
  const isActive = recency < MIN_ACTIVE_MISSION_COUNT || endDate >= today;
  const mission = addRow("missions", {
    ...EMPTY_MISSION,
    contactId: quote.contactId,
    quoteId: quote.id,
    title: quote.lines[0].description,
    status: isActive ? "active" : "done",
    deadline: isActive ? addCalendarDays(today, recency === 1 ? -3 : 12) : endDate,
    createdAt: quote.updatedAt,
  });
  addPlan(generator, mission, quote);

  const firstIndex = getInteger(0, TASK_TITLES.length - 2);
  const tasks = TASK_TITLES.slice(firstIndex, firstIndex + 2).map((title) =>
    addTask(generator, quote.issueDate, { title, missionId: mission.id, done: !isActive }),
  );
  for (let index = 0; index < 6; index += 1) {
    const date = addCalendarDays(isActive ? today : endDate, -3 * index);
    addTimeEntry(generator, tasks[index % 2], date, index === 0 ? 25 : 30 * getInteger(4, 10));
  }
}

function addQuoteMissions(generator) {
  const { documents, quoteDecisions } = generator.rowsByTable;
  const acceptedIds = new Set(
    quoteDecisions.filter(({ outcome }) => outcome === "accepted").map(({ id }) => id),
  );
  const quotes = sortDescending(
    documents.filter(({ id }) => acceptedIds.has(id)),
    (quote) => quote.issueDate,
  );
  quotes
    .slice(0, generator.jobCount / JOBS_PER_MISSION)
    .forEach((quote, recency) => addQuoteMission(generator, quote, recency));
}

/** Adds a mission that is billed by the hour and has unbilled time, and a planned one. */
function addUnquotedMissions(generator) {
  const { addRow, today, rowsByTable } = generator;
  const startDate = addCalendarDays(today, -20);
  const fields = {
    ...EMPTY_MISSION,
    contactId: rowsByTable.contacts[0].id,
    createdAt: `${startDate}T08:00:00.000Z`,
  };
  addRow("missions", {
    ...fields,
    title: "Atlas des sentiers",
    status: "planned",
    deadline: addCalendarDays(today, 75),
  });
  const mission = addRow("missions", {
    ...fields,
    title: "Assistance SIG",
    billingUnit: "hour",
    rateCents: 6500,
  });
  const task = addTask(generator, startDate, {
    title: "Mettre à jour la base des réseaux",
    missionId: mission.id,
  });
  [90, 120, 45, 150].forEach((minutes, index) =>
    addTimeEntry(generator, task, addCalendarDays(today, -4 * index), minutes),
  );
}

function addFollowUps({ addRow, today, jobCount, rowsByTable }) {
  rowsByTable.contacts.slice(0, jobCount / 5).forEach((contact, index) => {
    const openOffset = OPEN_FOLLOW_UP_OFFSETS[index];
    addRow("followUps", {
      contactId: contact.id,
      dueDate: addCalendarDays(today, openOffset ?? -5 * index),
      note: FOLLOW_UP_NOTES[index % FOLLOW_UP_NOTES.length],
      done: openOffset === undefined,
      createdAt: contact.createdAt,
    });
  });
}

export function addWork(generator) {
  const { today } = generator;
  addQuoteMissions(generator);
  addUnquotedMissions(generator);
  addFollowUps(generator);
  for (const { dueOffset, ...fields } of INTERNAL_TASKS) {
    const task = addTask(generator, addCalendarDays(today, -7), {
      ...fields,
      dueDate: addCalendarDays(today, dueOffset),
    });
    addTimeEntry(generator, task, today, 25);
  }
}
