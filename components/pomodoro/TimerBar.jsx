import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useContentStyle } from "../../hooks/useContentStyle.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useRemainingMs } from "../../hooks/useRemainingMs.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { pauseTimer, resumeTimer, stopTimer } from "../../lib/pomodoro/commands.js";
import { describeTimer } from "../../lib/pomodoro/describeTimer.js";
import { selectTimerSummary } from "../../lib/pomodoro/selectors.js";
import { formatCountdown } from "../../lib/pomodoro/timer.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import IconButton from "../ui/IconButton.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const ACTIONS_BY_STATUS = {
  running: { icon: "pause", labelKey: "pomodoro.pause", run: pauseTimer },
  paused: { icon: "play", labelKey: "pomodoro.resume", run: resumeTimer },
  finished: { icon: "x", labelKey: "pomodoro.stop", run: stopTimer },
};

function Countdown({ summary }) {
  const remainingMs = useRemainingMs(summary);
  return (
    <Text variant="figure" color="accent">
      {formatCountdown(remainingMs)}
    </Text>
  );
}

/** Shows the timer above the tab bar, and opens the Pomodoro screen. */
export default function TimerBar() {
  const { t } = useI18n();
  const { colors } = useTheme();
  const context = useAccount();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const summary = useStore(selectTimerSummary);
  if (!summary) return null;

  const { icon, labelKey, run } = ACTIONS_BY_STATUS[summary.status];
  return (
    <Row style={[contentStyle, { backgroundColor: colors.softAccent }]}>
      <Touchable onPress={() => navigation.navigate("Pomodoro")} style={styles.summary}>
        <Countdown summary={summary} />
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={1}>
            {summary.title || t("pomodoro.title")}
          </Text>
          <Text variant="metadata" color="accent" numberOfLines={1}>
            {describeTimer(t, summary)}
          </Text>
        </View>
      </Touchable>
      <IconButton variant="plain" icon={icon} label={t(labelKey)} onPress={() => run(context)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
