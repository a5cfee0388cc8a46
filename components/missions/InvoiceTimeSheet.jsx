import { useNavigation } from "@react-navigation/native";

import { sumField } from "../../functions/domain/money.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import {
  invoiceTime,
  selectBillableEntries,
  selectIsQuoteInvoiced,
  selectUnbilledPeriod,
} from "../../lib/missions/invoiceTime.js";
import { buildRateValues, timeInvoiceSchema } from "../../lib/missions/schemas.js";
import { selectMissionLabels } from "../../lib/missions/selectors.js";
import { priceMinutes } from "../../lib/missions/timeLine.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Columns from "../ui/Columns.jsx";
import DateField from "../ui/DateField.jsx";
import Sheet from "../ui/Sheet.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import RateFields from "./RateFields.jsx";

/** Turns the unbilled time of a period into a draft invoice, and opens that draft. */
export default function InvoiceTimeSheet({ mission, onClose }) {
  const i18n = useI18n();
  const { t, formatAmount } = i18n;
  const context = useAccount();
  const navigation = useNavigation();
  const period = useStore(selectUnbilledPeriod, mission.id);
  const { quoteNumber } = useStore(selectMissionLabels, mission);
  const quoteStage = useStore(selectIsQuoteInvoiced, mission) ? "invoiced" : "open";
  const form = useForm({
    initialValues: { ...period, ...buildRateValues(mission, i18n) },
    schema: timeInvoiceSchema,
    errorFields: { noUnbilledTime: "endDate", tooManyTimeEntries: "endDate" },
    async onSubmit(values) {
      const draft = await invoiceTime(context, { ...values, missionId: mission.id });
      onClose();
      navigation.push("Document", { documentId: draft.id });
    },
  });
  const { startDate, endDate } = form.values;
  const minutes = sumField(
    useStore(selectBillableEntries, mission.id, startDate, endDate),
    "minutes",
  );
  const price =
    timeInvoiceSchema.isValidSync(form.values) &&
    priceMinutes(minutes, timeInvoiceSchema.cast(form.values));

  return (
    <Sheet
      title={t("missions.invoiceTime.title")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("missions.invoiceTime.submit")} onPress={form.submit} />}
    >
      {quoteNumber !== "" && (
        <Banner message={t(`missions.invoiceTime.quoteWarnings.${quoteStage}`, { quoteNumber })} />
      )}
      <Columns>
        <DateField label={t("missions.invoiceTime.startDate")} {...form.getField("startDate")} />
        <DateField label={t("missions.invoiceTime.endDate")} {...form.getField("endDate")} />
      </Columns>
      <RateFields form={form} />
      <Card>
        <ValueRow label={t("missions.invoiceTime.time")} value={formatMinutes(minutes)} />
        <ValueRow
          isEmphasized
          label={t("missions.invoiceTime.amount")}
          value={price ? formatAmount(price.amountCents) : "–"}
        />
      </Card>
    </Sheet>
  );
}
