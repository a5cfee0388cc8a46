import { DAY_MINUTES } from "../../functions/domain/wallClock.js";
import { useI18n } from "../../hooks/useI18n.js";
import { ALL_DAY_REMINDERS, TIMED_REMINDERS } from "../../lib/reminders/settings.js";
import SelectField from "../ui/SelectField.jsx";

function describeLead(t, minutes, isAllDay) {
  if (minutes === null) return t("reminders.lead.none");
  if (isAllDay) {
    const count = Math.ceil(minutes / DAY_MINUTES);
    return count > 0 ? t("reminders.lead.mornings", { count }) : t("reminders.lead.sameMorning");
  }
  if (minutes === 0) return t("reminders.lead.atStart");
  if (minutes < 60) return t("reminders.lead.minutes", { minutes });
  if (minutes < DAY_MINUTES) return t("reminders.lead.hours", { count: minutes / 60 });
  return t("reminders.lead.days", { count: minutes / DAY_MINUTES });
}

/** Selects the minutes between a reminder and the start of its event, or null for no reminder. */
export default function ReminderField({ isAllDay, ...props }) {
  const { t } = useI18n();
  const values = [null, ...(isAllDay ? ALL_DAY_REMINDERS : TIMED_REMINDERS)];
  const options = values.map((value) => ({ value, label: describeLead(t, value, isAllDay) }));
  return <SelectField options={options} {...props} />;
}
