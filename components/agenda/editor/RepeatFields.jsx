import { addCalendarDays } from "../../../functions/domain/dates.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { getWeekStart } from "../../../lib/agenda/periods.js";
import {
  END_MODES,
  FREQUENCIES,
  getMonthDay,
  getWeekdayOrdinal,
  listMonthlyModes,
  WEEKDAYS,
} from "../../../lib/agenda/repeatValues.js";
import ChoiceField from "../../ui/ChoiceField.jsx";
import DateField from "../../ui/DateField.jsx";
import Field from "../../ui/Field.jsx";
import Pill from "../../ui/Pill.jsx";
import PillRow from "../../ui/PillRow.jsx";
import SelectField from "../../ui/SelectField.jsx";
import TextField from "../../ui/TextField.jsx";

const SHORTEST_MONTH_DAYS = 28;

function WeekdaysField({ startDate, value, error, onChange }) {
  const { t, formatDate } = useI18n();
  return (
    <Field label={t("agenda.repeat.weekdays")} error={error}>
      <PillRow>
        {WEEKDAYS.map((weekday, index) => {
          const isSelected = value.includes(weekday);
          const otherWeekdays = value.filter((other) => other !== weekday);
          return (
            <Pill
              key={weekday}
              role="checkbox"
              label={formatDate(addCalendarDays(getWeekStart(startDate), index), "EEE")}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? otherWeekdays : [...value, weekday])}
            />
          );
        })}
      </PillRow>
    </Field>
  );
}

function MonthlyModeField({ startDate, ...field }) {
  const { t, formatDate } = useI18n();
  const day = getMonthDay(startDate);
  const labelValues = {
    day,
    weekday: formatDate(startDate, "EEEE"),
    position: t(`agenda.repeat.positions.${Math.min(getWeekdayOrdinal(startDate), 4)}`),
  };
  const hasSkippedMonths = field.value === "date" && day > SHORTEST_MONTH_DAYS;

  return (
    <ChoiceField
      label={t("agenda.repeat.monthlyMode")}
      hint={hasSkippedMonths ? t("agenda.repeat.skippedMonths", { day }) : undefined}
      options={listMonthlyModes(startDate).map((value) => ({
        value,
        label: t(`agenda.repeat.monthlyModes.${value}`, labelValues),
      }))}
      {...field}
    />
  );
}

export default function RepeatFields({ form }) {
  const { t, buildOptions } = useI18n();
  const { startDate, repeat } = form.values;
  const { frequency, endMode } = repeat;

  return (
    <>
      <SelectField
        label={t("agenda.repeat.label")}
        options={buildOptions("agenda.repeat.frequencies", FREQUENCIES)}
        {...form.getField("repeat.frequency")}
      />
      {frequency === "weekly" && (
        <WeekdaysField startDate={startDate} {...form.getField("repeat.weekdays")} />
      )}
      {frequency === "monthly" && (
        <MonthlyModeField startDate={startDate} {...form.getField("repeat.monthlyMode")} />
      )}
      {frequency !== "none" && (
        <>
          <TextField
            type="integer"
            label={t("agenda.repeat.interval")}
            suffix={t(`agenda.repeat.units.${frequency}`, { count: Number(repeat.interval) || 1 })}
            {...form.getField("repeat.interval")}
          />
          <ChoiceField
            label={t("agenda.repeat.end")}
            options={buildOptions("agenda.repeat.endModes", END_MODES)}
            {...form.getField("repeat.endMode")}
          />
          {endMode === "until" && (
            <DateField
              label={t("agenda.repeat.untilDate")}
              minDate={startDate}
              {...form.getField("repeat.untilDate")}
            />
          )}
          {endMode === "count" && (
            <TextField
              type="integer"
              label={t("agenda.repeat.count")}
              {...form.getField("repeat.count")}
            />
          )}
        </>
      )}
    </>
  );
}
