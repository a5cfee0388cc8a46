export const fr = {
  title: "Pomodoro",
  phases: { work: "Travail", shortBreak: "Pause courte", longBreak: "Pause longue" },
  paused: "{{phaseName}} · en pause",
  cycle: "Cycle {{cycleNumber}} sur {{cycleCount}}",
  start: "Démarrer",
  startNext: "Démarrer le cycle suivant",
  startOn: "Lancer un Pomodoro : {{title}}",
  switch: {
    title: "Un Pomodoro est déjà en cours",
    message: "L’arrêter pour lancer celui-ci ? Les minutes déjà passées seront enregistrées.",
    confirm: "Changer",
  },
  pause: "Pause",
  resume: "Reprendre",
  stop: "Arrêter",
  logHint: "Le temps est enregistré à la fin, même si l’application est fermée.",
  logged: "Temps enregistré : {{duration}}.",
  notLogged: "Moins d’une minute : rien n’est enregistré.",
  notificationsDenied:
    "Les notifications sont désactivées : rien ne sonnera à la fin d’un intervalle.",
  ended: {
    work: { title: "Intervalle terminé", body: "Faites une pause de {{minutes}} min." },
    break: { title: "Pause terminée", body: "Démarrez le cycle suivant quand vous voulez." },
  },
  settings: {
    title: "Durées",
    summary:
      "{{workMinutes}} min de travail, {{shortBreakMinutes}} min de pause, {{longBreakMinutes}} min après le cycle {{cycleCount}}",
    workMinutes: "Travail",
    shortBreakMinutes: "Pause courte",
    longBreakMinutes: "Pause longue",
    cycleCount: "Pause longue après",
    cycles: "cycles",
    hint: "Les changements s’appliquent à partir du prochain cycle.",
  },
  errors: {
    timerAlreadyRunning: "Un Pomodoro est déjà en cours. Arrêtez-le avant d’en lancer un autre.",
  },
};

export const en = {
  title: "Pomodoro",
  phases: { work: "Work", shortBreak: "Short break", longBreak: "Long break" },
  paused: "{{phaseName}} · paused",
  cycle: "Cycle {{cycleNumber}} of {{cycleCount}}",
  start: "Start",
  startNext: "Start the next cycle",
  startOn: "Start a Pomodoro: {{title}}",
  switch: {
    title: "A Pomodoro is already in progress",
    message: "Stop it and start this one? The minutes already spent will be logged.",
    confirm: "Switch",
  },
  pause: "Pause",
  resume: "Resume",
  stop: "Stop",
  logHint: "The time is logged at the end, even if the app is closed.",
  logged: "{{duration}} logged.",
  notLogged: "Under a minute: nothing was logged.",
  notificationsDenied: "Notifications are off, so nothing will ring at the end of an interval.",
  ended: {
    work: { title: "Work interval finished", body: "Take a {{minutes}} min break." },
    break: { title: "Break finished", body: "Start the next cycle when you are ready." },
  },
  settings: {
    title: "Durations",
    summary:
      "{{workMinutes}} min of work, a {{shortBreakMinutes}} min break, {{longBreakMinutes}} min after cycle {{cycleCount}}",
    workMinutes: "Work",
    shortBreakMinutes: "Short break",
    longBreakMinutes: "Long break",
    cycleCount: "Long break after",
    cycles: "cycles",
    hint: "Changes apply from the next cycle.",
  },
  errors: {
    timerAlreadyRunning: "A Pomodoro is already in progress. Stop it before starting another.",
  },
};
