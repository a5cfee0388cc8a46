import { createSystemUiTracker } from "../../lib/lock/systemUiTracker.js";
import { createFakeBiometrics } from "./biometrics.js";
import { createFakeCalendarFetcher } from "./calendarFetcher.js";
import { createFakeContactPicker } from "./contactPicker.js";
import { createFakeImagePicker } from "./imagePicker.js";
import { createFakeKeepAwake } from "./keepAwake.js";
import { createFakeLinking } from "./linking.js";
import { createFakeLiveActivity } from "./liveActivity.js";
import { createFakeMailComposer } from "./mailComposer.js";
import { createFakeMediaCache } from "./mediaCache.js";
import { createFakeNotifications } from "./notifications.js";
import { createFakeShortcuts } from "./shortcuts.js";
import { createFakeWidgets } from "./widgets.js";

/** Returns the in-memory device services that the tests and the browser share. */
export function createFakeDeviceServices() {
  return {
    biometrics: createFakeBiometrics(),
    calendarFetcher: createFakeCalendarFetcher(),
    contactPicker: createFakeContactPicker(),
    imagePicker: createFakeImagePicker(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    liveActivity: createFakeLiveActivity(),
    mailComposer: createFakeMailComposer(),
    mediaCache: createFakeMediaCache(),
    notifications: createFakeNotifications(),
    shortcuts: createFakeShortcuts(),
    systemUi: createSystemUiTracker(),
    widgets: createFakeWidgets(),
    haptics: { signalSuccess() {} },
  };
}
