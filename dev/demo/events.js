import { addCalendarDays, DEFAULT_TIME_ZONE } from "../../functions/domain/dates.js";
import { getWeekdayIndex, getWeekStart } from "../../lib/agenda/periods.js";
import { getRepeatValues, listMonthlyModes } from "../../lib/agenda/repeatValues.js";
import { buildAlignedFields } from "../../lib/agenda/series.js";

const EVENTS_PER_JOB = 4;
const JOBS_PER_SERIES = 30;
const FUTURE_DAY_COUNT = 45;
const WEEKLY_SERIES_DAY_COUNT = 182;

// Each appointment is [title, startTime, endTime, location].
const APPOINTMENTS = [
  ["Réunion de lancement", "09:30", "11:00", "Chez le client"],
  ["Relevés GPS", "08:30", "12:30", "Parc de Miribel-Jonage"],
  ["Point d’avancement", "11:00", "11:30", "Visioconférence"],
  ["Atelier QGIS", "14:00", "17:00", "Lyon Part-Dieu"],
  ["Restitution de l’étude", "14:30", "16:00", "Hôtel de ville"],
  ["Appel découverte", "17:00", "17:30", ""],
  ["Campagne de terrain", "08:00", "17:00", "Vallée de l’Ain"],
];

// Appointments of the current week, by weekday index.
const CURRENT_WEEK = [
  [0, ["Revue des données", "10:00", "12:00", "Visioconférence"]],
  [1, ["Relevés de terrain", "08:30", "12:30", "Étangs de la Dombes"]],
  [1, ["Tri des photos", "14:00", "17:00", ""]],
  [2, ["Comité de suivi", "10:00", "11:30", "Hôtel de ville"]],
  [3, ["Atelier QGIS", "09:00", "12:00", "Lyon Part-Dieu"]],
  [3, ["Visite du site", "15:00", "16:30", "Villeurbanne"]],
  [4, ["Mise en page de l’atlas", "09:00", "12:00", ""]],
  [4, ["Appel client", "11:00", "11:45", ""]],
];

const SERIES = [
  [["Plan de la semaine", "08:30", "09:30", ""], { frequency: "weekly", weekdays: ["MO"] }],
  [["Point mensuel", "16:00", "17:00", "Visioconférence"], { frequency: "monthly" }],
  [["Bilan annuel", "10:00", "12:00", "Chez le client"], { frequency: "yearly" }],
];

export function addEvents(generator) {
  const { today, startDate, dayCount, jobCount, rowsByTable, getInteger, pickItem } = generator;
  const weekStart = getWeekStart(today);

  function addEvent([title, startTime, endTime, location], date, { repeat, ...values } = {}) {
    const timeZone = DEFAULT_TIME_ZONE;
    const fields = buildAlignedFields({
      title,
      location,
      timeZone,
      isAllDay: !startTime,
      startDate: date,
      startTime,
      endDate: date,
      endTime,
      repeat: { ...getRepeatValues({ timeZone }, date), ...repeat },
      reminderMinutes: startTime ? 15 : null,
      contactId: null,
      missionId: null,
      ...values,
    });
    return generator.addRow("events", fields);
  }

  const pickClient = () => ({ contactId: pickItem(rowsByTable.contacts).id });

  function pickWorkday(maxDayOffset) {
    const date = addCalendarDays(startDate, getInteger(0, maxDayOffset));
    return getWeekdayIndex(date) < 5 ? date : pickWorkday(maxDayOffset);
  }

  for (let index = 0; index < jobCount * EVENTS_PER_JOB; index += 1) {
    const date = pickWorkday(dayCount + FUTURE_DAY_COUNT);
    if (getWeekStart(date) !== weekStart) addEvent(pickItem(APPOINTMENTS), date, pickClient());
  }

  for (const [weekdayIndex, appointment] of CURRENT_WEEK) {
    addEvent(appointment, addCalendarDays(weekStart, weekdayIndex), pickClient());
  }
  addEvent(["Salon de la géomatique", null, null, "Eurexpo"], addCalendarDays(weekStart, 9), {
    endDate: addCalendarDays(weekStart, 10),
  });
  const booking = ["Prise de contact : Inès Morel", "14:00", "15:00", "Téléphone"];
  const importedRow = addEvent(booking, addCalendarDays(weekStart, 4), { reminderMinutes: null });
  importedRow.externalId = "booking-1042@camille-martin.example";

  // The first series of each kind runs on. Later weekly series last for one mission.
  for (let index = 0; index < Math.max(SERIES.length, jobCount / JOBS_PER_SERIES); index += 1) {
    const [appointment, repeat] = SERIES[index % SERIES.length];
    const date = pickWorkday(dayCount - 7);
    const untilDate = addCalendarDays(date, WEEKLY_SERIES_DAY_COUNT);
    const endMode = index > 0 && repeat.frequency === "weekly" ? "until" : "never";
    const monthlyMode = listMonthlyModes(date).pop();
    addEvent(appointment, date, { repeat: { ...repeat, monthlyMode, endMode, untilDate } });
  }
}
