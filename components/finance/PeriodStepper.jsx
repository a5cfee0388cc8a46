import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { formatPeriodTitle } from "../../lib/finance/periodLabels.js";
import { getPeriod, getPeriodType, shiftPeriod } from "../../lib/finance/periods.js";
import IconButton from "../ui/IconButton.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";

/** Moves the period `value` back or forward by one, never past the period that contains `maxDate`. */
export default function PeriodStepper({ value, maxDate, onChange }) {
  const { t, language } = useI18n();
  const type = getPeriodType(value);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t(`finance.previousPeriod.${type}`)}
        onPress={() => onChange(shiftPeriod(value, -1))}
      />
      <Text variant="section" aria-live="polite" style={styles.label}>
        {formatPeriodTitle(value, language)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`finance.nextPeriod.${type}`)}
        isDisabled={Boolean(maxDate) && value >= getPeriod(maxDate, type)}
        onPress={() => onChange(shiftPeriod(value, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, textAlign: "center" },
});
