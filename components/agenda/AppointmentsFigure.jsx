import { useNavigation } from "@react-navigation/native";

import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useNowMs } from "../../hooks/useNow.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { selectUpcomingCount } from "../../lib/agenda/selectors.js";
import FigureCard from "../ui/FigureCard.jsx";

const DAY_COUNT = 7;

export default function AppointmentsFigure() {
  const { t, formatNumber } = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const count = useStore(selectUpcomingCount, useNowMs(MINUTE_MS), DAY_COUNT);

  return (
    <FigureCard
      icon="calendar"
      label={t("agenda.upcoming.figure")}
      value={formatNumber(count)}
      caption={t("agenda.upcoming.caption", { dayCount: DAY_COUNT })}
      onPress={() => navigation.navigate("Agenda", { date: today })}
    />
  );
}
