import AsyncStorage from "@react-native-async-storage/async-storage";
import { PixelRatio } from "react-native";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { findCurrentEntry } from "../../lib/surfaces/timeline.js";
import { nativeSurfaces } from "../../modules/native-surfaces/index.js";
import MyDayLayout from "../../widgets/android/MyDayLayout.jsx";
import { buildSignedOutTimeline } from "./signedOutTimeline.js";

const TIMELINE_KEY = "alidade/v1/myDayTimeline";

async function buildWidget({ width, height }) {
  const timeline = JSON.parse(await AsyncStorage.getItem(TIMELINE_KEY)) ?? buildSignedOutTimeline();
  const content = findCurrentEntry(timeline, Date.now()).props;
  const props = { content, width, height, fontScale: PixelRatio.getFontScale() };
  return {
    light: <MyDayLayout scheme="light" {...props} />,
    dark: <MyDayLayout scheme="dark" {...props} />,
  };
}

export async function publishTimeline(timeline) {
  await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
  await requestWidgetUpdate({ widgetName: "MyDay", renderWidget: buildWidget });
}

export function showCountdown(content) {
  return nativeSurfaces.showCountdown(content);
}

export function clearCountdown() {
  return nativeSurfaces.clearCountdown();
}

// Android runs this task every 30 minutes without opening the app, so it is registered on import.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  renderWidget(await buildWidget(widgetInfo));
});
