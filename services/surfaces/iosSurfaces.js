import { createLiveActivity, createWidget } from "expo-widgets";

import MyDayLayout from "../../widgets/ios/MyDayLayout.jsx";
import TimerLayout from "../../widgets/ios/TimerLayout.jsx";

// iOS refuses a new activity when the user has disabled them, when too many are running, and while
// the app is in the background. The app asks again each time it returns to the foreground.
const REFUSAL_CODES = ["ERR_LIVE_ACTIVITIES_NOT_SUPPORTED", "ERR_START_LIVE_ACTIVITY"];

const widget = createWidget("MyDay", MyDayLayout);
const activityFactory = createLiveActivity("Timer", TimerLayout);

function endActivities(activities) {
  return Promise.all(activities.map((activity) => activity.end("immediate")));
}

function startActivity(content, staleDate) {
  try {
    activityFactory.start(content, content.url, staleDate);
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
  }
}

export function publishTimeline(timeline) {
  widget.updateTimeline(timeline.map(({ startMs, props }) => ({ date: new Date(startMs), props })));
}

/** An activity outlives the app's process, so this adopts the one that iOS is showing. */
export async function showCountdown(content) {
  const [activity, ...extraActivities] = activityFactory.getInstances();
  const staleDate = content.status === "running" ? new Date(content.endMs) : undefined;
  if (activity) await activity.update(content, staleDate);
  else if (content.status !== "finished") startActivity(content, staleDate);
  await endActivities(extraActivities);
}

export function clearCountdown() {
  return endActivities(activityFactory.getInstances());
}
