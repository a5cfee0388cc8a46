import { useState } from "react";
import { StyleSheet } from "react-native";

import { getYear } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { SPACING } from "../../lib/design/tokens.js";
import { getThresholds, selectGauges, selectVatStartDate } from "../../lib/finance/thresholds.js";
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

function Gauge({ gauge, isVatDue }) {
  const { t, formatPercentage } = useI18n();
  const { name, level, turnoverCents, limitCents } = gauge;
  const label = t(`thresholds.gauges.${name}.label`);
  const canRegainExemption = isVatDue && name === "vatBase" && level !== "exceeded";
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
        {t(canRegainExemption ? "thresholds.exemptionHint" : `thresholds.gauges.${name}.hint`)}
      </Text>
    </Card>
  );
}

export default function ThresholdGauges({ year }) {
  const { t } = useI18n();
  const business = useStore(selectBusiness);
  const gauges = useStore(selectGauges, getYear(year));
  const vatStartDate = useStore(selectVatStartDate, getYear(year));
  const [isEditingRegime, setIsEditingRegime] = useState(false);
  if (gauges.length === 0) return null;

  const { validFrom, proratedDayCount } = getThresholds(business, getYear(year));
  const hasVatGauge = gauges.some(({ name }) => name === "vatBase");
  return (
    <Section title={t("thresholds.title")}>
      {hasVatGauge && vatStartDate && (
        <Text>{t("thresholds.vatDueSince", { date: vatStartDate })}</Text>
      )}
      {gauges.map((gauge) => (
        <Gauge key={gauge.name} gauge={gauge} isVatDue={Boolean(vatStartDate)} />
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
