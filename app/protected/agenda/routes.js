import CalendarSyncScreen from "./calendar-sync.jsx";
import EventScreen from "./event.jsx";
import ReminderSettingsScreen from "./reminder-settings.jsx";

export const AGENDA_SCREENS = {
  Event: EventScreen,
  ReminderSettings: ReminderSettingsScreen,
  CalendarSync: CalendarSyncScreen,
};
