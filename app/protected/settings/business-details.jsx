import { useState } from "react";

import IdentityFields from "../../../components/business/IdentityFields.jsx";
import MentionFields from "../../../components/business/MentionFields.jsx";
import NumberingFields from "../../../components/business/NumberingFields.jsx";
import TaxFields from "../../../components/business/TaxFields.jsx";
import Banner from "../../../components/ui/Banner.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import SelectField from "../../../components/ui/SelectField.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { getYear } from "../../../functions/domain/dates.js";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import {
  buildDetailsValues,
  detailsSchema,
  saveBusinessDetails,
  selectUsedSeries,
  TIME_ZONES,
} from "../../../lib/business/details.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import { pickChangedFields } from "../../../lib/forms/changedFields.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

export default function BusinessDetailsScreen({ navigation }) {
  const i18n = useI18n();
  const { t, buildOptions } = i18n;
  const context = useAccount();
  const { showMessage } = useFeedback();
  const year = getYear(useToday());
  const business = useStore(selectBusiness);
  const usedSeries = useStore(selectUsedSeries, year);
  const [initialValues] = useState(() => buildDetailsValues(business, year, i18n));
  const form = useForm({
    initialValues,
    schema: detailsSchema,
    async onSubmit(values) {
      await saveBusinessDetails(
        context,
        pickChangedFields(values, detailsSchema.cast(initialValues)),
      );
      showMessage(t("settings.details.saved"));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen>
      <StackHeader title={t("settings.rows.BusinessDetails.title")} />
      <FormBody footer={<Button label={t("common.save")} onPress={form.submit} />}>
        <MentionFields form={form} />
        <IdentityFields form={form} />
        <TaxFields form={form}>
          {form.values.activityType !== initialValues.activityType && (
            <Banner message={t("settings.details.rateUnchanged")} />
          )}
        </TaxFields>
        <NumberingFields form={form} usedSeries={usedSeries} />
        <Card>
          <SelectField
            label={t("settings.details.timeZone")}
            hint={t("settings.details.timeZoneHint")}
            options={buildOptions("settings.details.timeZones", TIME_ZONES)}
            {...form.getField("timeZone")}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
