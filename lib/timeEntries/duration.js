const HOUR_UNIT = "(?:h|hrs?|hours?|heures?)";
const MINUTE_UNIT = "(?:m|mn|mins?|minutes?)";
const MINUTES_PATTERN = new RegExp(`^(\\d+) ?${MINUTE_UNIT}?$`);
const DECIMAL_HOURS_PATTERN = new RegExp(`^(\\d*[.,]?\\d+) ?${HOUR_UNIT}$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  `^(\\d+) ?${HOUR_UNIT} ?([0-5]?\\d) ?${MINUTE_UNIT}?$`,
);
const COLON_PATTERN = /^(\d+) ?: ?([0-5]\d)$/;

/** "1h30", "1:30", "1,5 h", "90 min" and "90" give 90. Unreadable or ambiguous text gives null. */
export function parseDurationMinutes(text) {
  const input = text.toLowerCase().replace(/\s+/g, " ").trim().replace(/\.$/, "");
  const [, minutesOnly] = input.match(MINUTES_PATTERN) ?? [];
  if (minutesOnly) return Number(minutesOnly);
  const [, decimalHours] = input.match(DECIMAL_HOURS_PATTERN) ?? [];
  if (decimalHours) return Math.round(Number(decimalHours.replace(",", ".")) * 60);
  const [, hours, minutes] =
    input.match(HOURS_AND_MINUTES_PATTERN) ?? input.match(COLON_PATTERN) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : null;
}

/** Returns "25 min", "2 h" or "1 h 05", with no-break spaces, for both languages. */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}\u00a0min`;
  if (minutes === 0) return `${hours}\u00a0h`;
  return `${hours}\u00a0h\u00a0${String(minutes).padStart(2, "0")}`;
}
