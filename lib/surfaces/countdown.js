import { getWallClock } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { buildLink } from "../links/links.js";
import { selectPublicTimerTitle, selectTimer } from "../pomodoro/selectors.js";
import { advanceTimer, createBreakTimer, formatCountdown } from "../pomodoro/timer.js";
import { SURFACE_COLORS } from "./timeline.js";

/**
 * Returns the content of the lock-screen countdown, or null without a timer. The system switches
 * to `finishedHeading` and `finishedDetail` at `endMs`, when the app may not be running.
 */
export function buildCountdown(state, now, { t }) {
  const timer = advanceTimer(selectTimer(state), now.toISOString());
  if (!timer) return null;

  const { phase, status, durationMs, endsAt } = timer;
  const pausedMs = timer.remainingMs ?? 0;
  const pausedClock = formatCountdown(pausedMs);
  const isWork = phase === "work";
  const title = isWork ? selectPublicTimerTitle(state) : "";
  const describeEnd = (key, instant) =>
    t(`surfaces.timer.${key}`, { time: getWallClock(instant, selectTimeZone(state)).time });

  return {
    status,
    heading: title || t(`pomodoro.phases.${phase}`),
    detail: endsAt
      ? describeEnd("running", endsAt)
      : t("surfaces.timer.paused", { time: pausedClock }),
    finishedHeading: t(isWork ? "pomodoro.ended.work.title" : "pomodoro.ended.break.title"),
    finishedDetail:
      isWork && endsAt
        ? describeEnd("breakUntil", createBreakTimer(timer).endsAt)
        : t("surfaces.timer.continue"),
    durationMs,
    endMs: endsAt ? Date.parse(endsAt) : 0,
    pausedClock,
    pausedFraction: pausedMs / durationMs,
    url: buildLink("Pomodoro"),
    channelName: t("surfaces.timer.channel"),
    // The Dynamic Island is always black, and the lock-screen banner matches it.
    colors: SURFACE_COLORS.dark,
  };
}
