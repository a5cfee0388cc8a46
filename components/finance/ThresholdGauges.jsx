import { useState } from "react";
import { StyleSheet } from "react-native";

import { getYear } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { SPACING } from "../../lib/design/tokens.js";
import { getThresholds, selectGauges } from "../../lib/finance/thresholds.js";
import Badge from "../ui/Badge.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import ProgressBar from "../ui/ProgressBar.jsx";
import Row from "../ui/Row.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";
import RegimeSheet from "./RegimeSheet.jsx";

const BAR_COLORS = { normal: "accent", warning: "warning", exceeded: "danger" };
const BADGE_TONES = { warning: "amber", exceeded: "red" };

function Gauge({ gauge }) {
  const { t, formatPercentage } = useI18n();
  const { name, level, turnoverCents, limitCents } = gauge;
  const label = t(`thresholds.gauges.${name}.label`);
  return (
    <Card style={styles.gauge}>
      <Row isSpread isWrapping>
        <Text variant="strong">{label}</Text>
        {level !== "normal" && (
          <Badge tone={BADGE_TONES[level]} label={t(`thresholds.levels.${level}`)} />
        )}
      </Row>
      <ProgressBar label={label} fraction={turnoverCents / limitCents} color={BAR_COLORS[level]} />
      <Row isSpread isWrapping>
        <Text variant="label">{t("thresholds.usage", gauge)}</Text>
        <Text variant="label">
          {formatPercentage(Math.max(0, Math.floor((100 * turnoverCents) / limitCents)))}
        </Text>
      </Row>
      <Text variant="metadata" color="muted">
        {t(`thresholds.gauges.${name}.hint`)}
      </Text>
    </Card>
  );
}

export default function ThresholdGauges({ year }) {
  const { t } = useI18n();
  const business = useStore(selectBusiness);
  const gauges = useStore(selectGauges, getYear(year));
  const [isEditingRegime, setIsEditingRegime] = useState(false);
  if (gauges.length === 0) return null;

  const { validFrom, proratedDayCount } = getThresholds(business, getYear(year));
  return (
    <Section title={t("thresholds.title")}>
      {gauges.map((gauge) => (
        <Gauge key={gauge.name} gauge={gauge} />
      ))}
      <Text variant="metadata" color="muted">
        {t("thresholds.validFrom", { date: validFrom })}
        {proratedDayCount !== null && ` ${t("thresholds.prorated", { count: proratedDayCount })}`}
      </Text>
      {!business.startDate && (
        <Button
          variant="outline"
          label={t("thresholds.enterStartDate")}
          onPress={() => setIsEditingRegime(true)}
        />
      )}
      {isEditingRegime && <RegimeSheet onClose={() => setIsEditingRegime(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACING.xxs },
});
