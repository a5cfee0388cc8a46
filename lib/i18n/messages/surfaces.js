export const fr = {
  myDay: {
    appointments_one: "{{count}} rendez-vous",
    appointments_other: "{{count}} rendez-vous",
    tasks_one: "{{count}} tâche à faire",
    tasks_other: "{{count}} tâches à faire",
    allDay: "Journée",
    overdue: "Retard",
    empty: "Rien de prévu aujourd’hui.",
    nothingLeft: "Plus rien de prévu aujourd’hui.",
    openApp: "Ouvrez l’application pour voir votre journée.",
  },
  timer: {
    channel: "Minuteur en cours",
    running: "Jusqu’à {{time}}",
    paused: "En pause, reste {{time}}",
    breakUntil: "Pause jusqu’à {{time}}",
    continue: "Touchez pour continuer",
  },
  shortcuts: { newTask: "Nouvelle tâche", newQuote: "Nouveau devis" },
  rowMissing: "Cet élément n’existe plus.",
};

export const en = {
  myDay: {
    appointments_one: "{{count}} appointment",
    appointments_other: "{{count}} appointments",
    tasks_one: "{{count}} task due",
    tasks_other: "{{count}} tasks due",
    allDay: "All day",
    overdue: "Late",
    empty: "Nothing planned today.",
    nothingLeft: "Nothing else planned today.",
    openApp: "Open the app to see your day.",
  },
  timer: {
    channel: "Running timer",
    running: "Until {{time}}",
    paused: "Paused, {{time}} left",
    breakUntil: "Break until {{time}}",
    continue: "Tap to continue",
  },
  shortcuts: { newTask: "New task", newQuote: "New quote" },
  rowMissing: "This item no longer exists.",
};
