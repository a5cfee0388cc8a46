import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import Card from "../ui/Card.jsx";
import Text from "../ui/Text.jsx";
import RichText from "./RichText.jsx";

export default function StepCard({ step, index }) {
  const { t } = useI18n();
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="accent" role="heading">
        {t("sops.step.name", { number: index + 1 })}
      </Text>
      {step.title.trim() !== "" && <Text variant="section">{step.title}</Text>}
      <RichText blocks={step.blocks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs },
});
