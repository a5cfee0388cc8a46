import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence } from "firebase/auth";

import { STACK_SCREENS } from "../../app/protected/routes.js";
import { appState } from "../../services/appState.js";
import { clock } from "../../services/clock.js";
import { createFakeDeviceServices } from "../fakes/fakeDeviceServices.js";
import { createFakeNotifications } from "../fakes/notifications.js";
import { fileServices } from "./files.js";
import { mediaServices } from "./media.js";
import { browserViews } from "./views.jsx";

// Stand-ins for the phone's services, so that a browser can render the screens for screenshots.

// The screenshot script checks that each of these has a scene.
globalThis.stackRouteNames = Object.keys(STACK_SCREENS);

export function createAuthPersistence() {
  return browserLocalPersistence;
}

export function createDeviceServices() {
  return {
    ...createFakeDeviceServices(),
    ...fileServices,
    ...mediaServices,
    appState,
    clock,
    keyValueStorage: AsyncStorage,
    locale: {
      getLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    network: { isOnline: async () => true, subscribe: () => () => {} },
    notifications: createFakeNotifications({ permission: "granted" }),
    random: { createId: () => crypto.randomUUID(), getFraction: Math.random },
    views: browserViews,
  };
}
