import { useCalendarImport } from "../../hooks/useCalendarImport.js";
import { useImageCache } from "../../hooks/useImageCache.js";
import { useImagePickRecovery } from "../../hooks/useImagePickRecovery.js";
import { useNativeSurfaces } from "../../hooks/useNativeSurfaces.js";
import { usePomodoroLifecycle } from "../../hooks/usePomodoroLifecycle.js";
import { useReminderScheduler } from "../../hooks/useReminderScheduler.js";
import { useVatThresholdWatcher } from "../../hooks/useVatThresholdWatcher.js";

/** Runs the effects that belong to no screen. It is mounted once the Business exists. */
export default function BackgroundTasks() {
  useCalendarImport();
  useImageCache();
  useImagePickRecovery();
  useNativeSurfaces();
  usePomodoroLifecycle();
  useReminderScheduler();
  useVatThresholdWatcher();
  return null;
}
