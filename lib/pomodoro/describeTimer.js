/** Returns the state of a timer summary in the user's words. */
export function describeTimer(t, { phase, status }) {
  if (status === "finished") return t("pomodoro.ended.break.title");
  const phaseName = t(`pomodoro.phases.${phase}`);
  return status === "paused" ? t("pomodoro.paused", { phaseName }) : phaseName;
}
