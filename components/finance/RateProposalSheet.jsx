import { getMonth } from "../../functions/domain/dates.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { ACTIVITY_TYPES } from "../../lib/business/schemas.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { applyContributionProfile } from "../../lib/finance/commands.js";
import {
  DEFAULT_CONTRIBUTION_PROFILE,
  proposeRates,
  RATES_VALID_FROM,
} from "../../lib/finance/contributionRates.js";
import { profileSchema } from "../../lib/finance/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import DateField from "../ui/DateField.jsx";
import Field from "../ui/Field.jsx";
import Sheet from "../ui/Sheet.jsx";
import SwitchField from "../ui/SwitchField.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import PeriodStepper from "./PeriodStepper.jsx";

/** Proposes a micro-enterprise's rates from its situation, and schedules them. */
export default function RateProposalSheet({ today, onClose }) {
  const { t, buildOptions, formatPercentage } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const { activityType, startDate = null, contributionProfile } = useStore(selectBusiness);
  const form = useForm({
    initialValues: {
      ...DEFAULT_CONTRIBUTION_PROFILE,
      ...contributionProfile,
      activityType,
      startDate,
      startMonth: getMonth(today),
    },
    schema: profileSchema,
    async onSubmit(values) {
      await applyContributionProfile(context, values);
      showMessage(t("declarations.rates.saved"));
      onClose();
    },
  });
  const { values } = form;
  const [firstRate, rateAfterAcre] = proposeRates(values, values.startMonth);
  const acreHintKey = values.startDate
    ? "declarations.rates.acreEnded"
    : "errors.acreNeedsStartDate";
  const renderOption = (name) => (
    <SwitchField
      label={t(`declarations.rates.options.${name}.label`)}
      hint={t(`declarations.rates.options.${name}.hint`)}
      {...form.getField(name)}
    />
  );

  return (
    <Sheet
      isFullHeight
      title={t("declarations.rates.calculate")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <>
          {rateAfterAcre && (
            <ValueRow
              label={t("declarations.rates.acreEnd", rateAfterAcre)}
              value={formatPercentage(rateAfterAcre.rate)}
            />
          )}
          <Button label={t("declarations.rates.apply", firstRate)} onPress={form.submit} />
        </>
      }
    >
      <ChoiceField
        label={t("setup.activityType")}
        options={buildOptions("setup.activityTypes", ACTIVITY_TYPES)}
        {...form.getField("activityType")}
      />
      {values.activityType === "liberal" && renderOption("isCipav")}
      {values.activityType === "service" && renderOption("isCraft")}
      {renderOption("hasAcre")}
      {values.hasAcre && (
        <DateField
          label={t("declarations.regime.startDate")}
          hint={rateAfterAcre ? undefined : t(acreHintKey)}
          {...form.getField("startDate")}
        />
      )}
      {renderOption("hasTrainingLevy")}
      {renderOption("hasIncomeTaxOption")}
      <Field
        label={t("declarations.rates.startMonth")}
        hint={t("declarations.rates.validFrom", { date: RATES_VALID_FROM })}
      >
        <PeriodStepper {...form.getField("startMonth")} />
      </Field>
    </Sheet>
  );
}
