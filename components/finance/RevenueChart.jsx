import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentStyle } from "../../hooks/useContentStyle.js";
import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import { calculateAxisScale, getPreviousYearColor } from "../../lib/finance/chart.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const PLOT_HEIGHT = 140;
const AXIS_WIDTH = 44;
const BAR_GAP = 1;
const BAR_WIDTH_RATIO = 0.36;
const CARD_INSET = SPACING.sm + 1;

function usePlotWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentStyle();
  return width - left - right - 2 * (paddingHorizontal + CARD_INSET) - AXIS_WIDTH;
}

/**
 * Draws the result of `selectRevenueByMonth` across a full-width card. The library's bars have no
 * accessible name, so they are hidden from screen readers and each month is covered by a button.
 */
export default function RevenueChart({ months, onSelectMonth }) {
  const { t, formatDate, formatNumber } = useI18n();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const plotWidth = usePlotWidth();
  const monthWidth = plotWidth / months.length;
  const barWidth = monthWidth * BAR_WIDTH_RATIO;
  const monthGap = monthWidth - 2 * barWidth - BAR_GAP;
  const getBarValue = (amountCents) => Math.max(0, amountCents) / 100;
  const bars = months.flatMap(({ revenueCents, previousRevenueCents }) => [
    {
      value: getBarValue(previousRevenueCents),
      frontColor: getPreviousYearColor(colors),
      spacing: BAR_GAP,
    },
    { value: getBarValue(revenueCents), frontColor: colors.accent, spacing: monthGap },
  ]);
  const { stepEuros, sectionCount } = calculateAxisScale(Math.max(...bars.map((bar) => bar.value)));
  const formatAxisLabel = (euros) =>
    euros < 1000 ? `${euros} €` : `${formatNumber(euros / 1000)} k€`;

  return (
    <View>
      <View aria-hidden style={styles.drawing}>
        <BarChart
          data={bars}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          barBorderTopLeftRadius={2}
          barBorderTopRightRadius={2}
          initialSpacing={monthGap / 2}
          endSpacing={0}
          maxValue={stepEuros * sectionCount}
          noOfSections={sectionCount}
          yAxisLabelTexts={Array.from({ length: sectionCount + 1 }, (_, index) =>
            formatAxisLabel(index * stepEuros),
          )}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={{ color: colors.muted, fontSize: 11 / fontScale }}
          yAxisThickness={0}
          xAxisColor={colors.muted}
          rulesColor={colors.inputBorder}
          rulesType="solid"
          // Even without animation, the library starts a timer of this length and never clears it.
          animationDuration={0}
          disablePress
          disableScroll
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.months]}>
        {months.map((figures) => (
          <Touchable
            key={figures.month}
            label={t("finance.monthSummary", figures)}
            onPress={() => onSelectMonth(figures.month)}
            style={styles.month}
          >
            <Text variant="metadata" color="muted" maxFontSizeMultiplier={1.3}>
              {formatDate(`${figures.month}-01`, "LLLLL")}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { overflow: "hidden", paddingTop: SPACING.xxs, pointerEvents: "none" },
  months: { left: AXIS_WIDTH, flexDirection: "row" },
  month: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
});
