import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { markDeclared, selectDeclaration, unmarkDeclared } from "../../lib/finance/declarations.js";
import { formatPeriodTitle } from "../../lib/finance/periodLabels.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Badge from "../ui/Badge.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Columns from "../ui/Columns.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import ValueRow from "../ui/ValueRow.jsx";

const TONES_BY_STATUS = {
  open: "blue",
  due: "amber",
  late: "red",
  declared: "green",
  changed: "orange",
  untracked: "grey",
};

const MARK_ACTION = { labelKey: "declarations.mark", variant: "primary", runCommand: markDeclared };

const ACTIONS_BY_STATUS = {
  due: MARK_ACTION,
  late: MARK_ACTION,
  untracked: { ...MARK_ACTION, variant: "outline" },
  changed: { ...MARK_ACTION, labelKey: "declarations.markAmended" },
  declared: { labelKey: "declarations.unmark", variant: "outline", runCommand: unmarkDeclared },
};

export default function DeclarationCard({ period, today }) {
  const { t, language, formatAmount, formatDate } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const { status, declarableCents, contributionCents, differenceCents, deadline, declaredDate } =
    useStore(selectDeclaration, period, today);
  const title = formatPeriodTitle(period, language);
  const action = ACTIONS_BY_STATUS[status];
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Badge tone={TONES_BY_STATUS[status]} label={t(`declarations.statuses.${status}`)} />
      </Row>
      <ValueRow
        color="accent"
        label={t("declarations.turnover")}
        value={formatAmount(declarableCents)}
      />
      <ValueRow label={t("declarations.contributions")} value={formatAmount(contributionCents)} />
      <ValueRow
        label={t(declaredDate ? "declarations.declaredDate" : "declarations.deadline")}
        value={formatDate(declaredDate ?? deadline)}
        color={status === "late" ? "danger" : "text"}
      />
      {status === "changed" && (
        <Banner
          tone="orange"
          icon="alert-triangle"
          message={t("declarations.difference", {
            declaredCents: declarableCents - differenceCents,
            difference: `${differenceCents > 0 ? "+" : ""}${formatAmount(differenceCents)}`,
          })}
        />
      )}
      <Columns>
        <Button
          variant="outline"
          label={t("declarations.showEntries")}
          accessibilityLabel={`${t("declarations.showEntries")}, ${title}`}
          onPress={() => navigation.navigate("Ledger", { period })}
        />
        {action && (
          <Button
            variant={action.variant}
            label={t(action.labelKey)}
            accessibilityLabel={`${t(action.labelKey)}, ${title}`}
            onPress={() => action.runCommand(context, period)}
          />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: SPACING.sm },
});
