import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import { createSystemUiTracker } from "../lib/lock/systemUiTracker.js";
import { appState } from "./appState.js";
import { biometrics } from "./biometrics.js";
import { calendarFetcher } from "./calendarFetcher.js";
import { clock } from "./clock.js";
import { contactPicker } from "./contactPicker.js";
import { fileSystem } from "./fileSystem.js";
import { imagePicker } from "./imagePicker.js";
import { keepAwake } from "./keepAwake.js";
import { linking } from "./linking.js";
import { liveActivity } from "./liveActivity.js";
import { mailComposer } from "./mailComposer.js";
import { mediaCache } from "./mediaCache.js";
import { network } from "./network.js";
import { notifications } from "./notifications.js";
import { printer } from "./printer.js";
import { sharing } from "./sharing.js";
import { shortcuts } from "./shortcuts.js";
import DateTimePicker, { isDateTimePickerInline } from "./views/DateTimePicker.jsx";
import HtmlView from "./views/HtmlView.jsx";
import RichTextInput from "./views/RichTextInput.jsx";
import { widgets } from "./widgets.js";

/** Returns the services that the phone itself provides. */
export function createDeviceServices() {
  const systemUi = createSystemUiTracker();
  // Android shows system screens as other activities, which put the app in the background.
  const trackService = Platform.OS === "android" ? systemUi.trackService : (service) => service;
  return {
    appState,
    biometrics,
    calendarFetcher,
    clock,
    contactPicker: trackService(contactPicker),
    fileSystem,
    haptics: { signalSuccess: () => notificationAsync(NotificationFeedbackType.Success) },
    imagePicker: trackService(imagePicker),
    keepAwake,
    keyValueStorage: AsyncStorage,
    linking,
    liveActivity,
    locale: {
      getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
      getTimeZone: () => getCalendars()[0].timeZone,
    },
    mailComposer: trackService(mailComposer),
    mediaCache,
    network,
    notifications,
    printer,
    random: { createId: randomUUID, getFraction: Math.random },
    sharing: trackService(sharing),
    shortcuts,
    systemUi,
    views: { DateTimePicker, isDateTimePickerInline, HtmlView, RichTextInput },
    widgets,
  };
}
