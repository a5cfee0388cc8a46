import { useState } from "react";

import RateProposalSheet from "../../../components/finance/RateProposalSheet.jsx";
import RateSheet from "../../../components/finance/RateSheet.jsx";
import Badge from "../../../components/ui/Badge.jsx";
import Button from "../../../components/ui/Button.jsx";
import Columns from "../../../components/ui/Columns.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import Row from "../../../components/ui/Row.jsx";
import RowGroup from "../../../components/ui/RowGroup.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { getMonth } from "../../../functions/domain/dates.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { removeContributionRate } from "../../../lib/finance/commands.js";
import { findRateInForce } from "../../../lib/finance/contributionRates.js";
import { isMicroEnterprise } from "../../../lib/finance/regime.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

export default function ContributionRateScreen() {
  const { t, formatPercentage } = useI18n();
  const context = useAccount();
  const { confirm } = useFeedback();
  const today = useToday();
  const business = useStore(selectBusiness);
  const [openSheet, setOpenSheet] = useState(null);
  const { contributionRates } = business;
  const month = getMonth(today);
  const currentRate = findRateInForce(contributionRates, month);
  const hasProposal = isMicroEnterprise(business);
  const closeSheet = () => setOpenSheet(null);

  async function handleRemove({ startMonth, rate }) {
    const isConfirmed = await confirm({
      title: t("declarations.rates.remove", { rate }),
      message: t("declarations.rates.removeMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await removeContributionRate(context, startMonth);
  }

  return (
    <Screen>
      <StackHeader title={t("declarations.rates.title")} />
      <ScrollBody
        maxWidth={MAX_FORM_WIDTH}
        footer={
          <Columns>
            <Button
              variant={hasProposal ? "secondary" : "primary"}
              label={t("declarations.rates.enter")}
              onPress={() => setOpenSheet("rate")}
            />
            {hasProposal && (
              <Button
                label={t("declarations.rates.calculate")}
                onPress={() => setOpenSheet("proposal")}
              />
            )}
          </Columns>
        }
      >
        <Text color="muted">{t("declarations.rates.introduction")}</Text>
        <RowGroup>
          {contributionRates.map((item) => (
            <ListRow
              key={item.startMonth}
              title={formatPercentage(item.rate)}
              subtitle={t("declarations.rates.from", item)}
              trailing={
                <Row>
                  {item === currentRate && (
                    <Badge tone="green" label={t("declarations.rates.current")} />
                  )}
                  {item.startMonth > currentRate.startMonth && (
                    <Badge tone="blue" label={t("declarations.rates.scheduled")} />
                  )}
                  {contributionRates.length > 1 && (
                    <IconButton
                      variant="plain"
                      icon="trash-2"
                      label={t("declarations.rates.remove", item)}
                      onPress={() => handleRemove(item)}
                    />
                  )}
                </Row>
              }
            />
          ))}
        </RowGroup>
      </ScrollBody>
      {openSheet === "rate" && (
        <RateSheet
          initialRate={{ rate: currentRate.rate, startMonth: month }}
          onClose={closeSheet}
        />
      )}
      {openSheet === "proposal" && <RateProposalSheet today={today} onClose={closeSheet} />}
    </Screen>
  );
}
