import { getOffsetMs } from "../functions/domain/wallClock.js";
import { getZoneCity } from "../lib/agenda/labels.js";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns a notice such as "Paris time" while the phone's clock differs from `timeZone`. */
export function useZoneNotice(timeZone) {
  const { t } = useI18n();
  const { clock, locale } = useServices();
  const nowMs = clock.getNow().getTime();
  const phoneOffsetMs = getOffsetMs(nowMs, locale.getTimeZone() ?? timeZone);
  if (phoneOffsetMs === getOffsetMs(nowMs, timeZone)) return undefined;
  return t("agenda.zoneNotice", { city: getZoneCity(timeZone) });
}
