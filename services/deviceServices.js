import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";

import { appState } from "./appState.js";
import { clock } from "./clock.js";
import { fileSystem } from "./fileSystem.js";
import { network } from "./network.js";
import { printer } from "./printer.js";
import { sharing } from "./sharing.js";
import DateTimePicker, { isDateTimePickerInline } from "./views/DateTimePicker.jsx";
import HtmlView from "./views/HtmlView.jsx";

/** Returns the services that the phone itself provides. */
export function createDeviceServices() {
  return {
    appState,
    clock,
    fileSystem,
    haptics: { signalSuccess: () => notificationAsync(NotificationFeedbackType.Success) },
    keyValueStorage: AsyncStorage,
    locale: {
      getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
      getTimeZone: () => getCalendars()[0].timeZone,
    },
    network,
    printer,
    random: { createId: randomUUID, getFraction: Math.random },
    sharing,
    views: { DateTimePicker, isDateTimePickerInline, HtmlView },
  };
}
