import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useZoneNotice } from "../../../hooks/useZoneNotice.js";
import { moveStart } from "../../../lib/agenda/eventForm.js";
import { getDefaultReminder, selectReminderSettings } from "../../../lib/reminders/settings.js";
import Columns from "../../ui/Columns.jsx";
import DateField from "../../ui/DateField.jsx";
import SwitchField from "../../ui/SwitchField.jsx";
import TimeField from "../../ui/TimeField.jsx";

const DATE_PATTERN = "EEE d MMM yyyy";

export default function ScheduleFields({ form }) {
  const { t, formatDate } = useI18n();
  const reminderSettings = useStore(selectReminderSettings);
  const { values } = form;
  const zoneNotice = useZoneNotice(values.timeZone);

  function handleAllDayChange(isAllDay) {
    const hasNoReminder =
      values.reminderMinutes === null && getDefaultReminder(reminderSettings, !isAllDay) !== null;
    const reminderMinutes = hasNoReminder ? null : getDefaultReminder(reminderSettings, isAllDay);
    form.setValues({ isAllDay, reminderMinutes });
  }

  return (
    <>
      <SwitchField
        label={t("agenda.form.allDay")}
        value={values.isAllDay}
        onChange={handleAllDayChange}
      />
      <Columns>
        <DateField
          label={t("agenda.form.startDate")}
          text={formatDate(values.startDate, DATE_PATTERN)}
          value={values.startDate}
          onChange={(date) => form.setValues(moveStart(values, { date }))}
        />
        {!values.isAllDay && (
          <TimeField
            label={t("agenda.form.startTime")}
            hint={zoneNotice}
            {...form.getField("startTime")}
            onChange={(time) => form.setValues(moveStart(values, { time }))}
          />
        )}
      </Columns>
      <Columns>
        <DateField
          label={t("agenda.form.endDate")}
          text={formatDate(values.endDate, DATE_PATTERN)}
          minDate={values.startDate}
          {...form.getField("endDate")}
        />
        {!values.isAllDay && (
          <TimeField label={t("agenda.form.endTime")} {...form.getField("endTime")} />
        )}
      </Columns>
    </>
  );
}
