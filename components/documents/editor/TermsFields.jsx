import { QUOTE_VALIDITY_DAYS } from "../../../functions/domain/snapshot.js";
import { listVatTreatments } from "../../../functions/domain/vatTreatment.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import TemplateField from "../../templates/TemplateField.jsx";
import Card from "../../ui/Card.jsx";
import ChoiceField from "../../ui/ChoiceField.jsx";
import Columns from "../../ui/Columns.jsx";
import DateField from "../../ui/DateField.jsx";
import Disclosure from "../../ui/Disclosure.jsx";
import Section from "../../ui/Section.jsx";
import SelectField from "../../ui/SelectField.jsx";
import TextField from "../../ui/TextField.jsx";
import PurchaseOrderField from "../PurchaseOrderField.jsx";

const OPERATION_TYPES = ["services", "goods", "both"];
const COLLAPSED_FIELDS = ["serviceEndDate", "purchaseOrder", "deliveryAddress"];

export default function TermsFields({ form, kind, vatTreatment, today }) {
  const { t, buildOptions } = useI18n();
  const business = useStore(selectBusiness);
  const vatTreatments =
    kind === "creditNote"
      ? []
      : listVatTreatments(business, form.contact, form.values.operationType);
  const isQuote = kind === "quote";
  const isPublicBody = form.contact?.category === "publicBody";
  const isServiceDateDefaulted = kind === "invoice" || kind === "finalInvoice";
  const getField = (name) => ({ label: t(`documents.fields.${name}`), ...form.getField(name) });

  return (
    <Section title={t("draftEditor.terms")}>
      <Card>
        {kind !== "creditNote" && (
          <Columns minWidth={140}>
            <DateField
              isOptional
              minDate={today}
              placeholder={t("draftEditor.defaultDelay", {
                count: isQuote ? QUOTE_VALIDITY_DAYS : business.paymentTermsDays,
              })}
              {...getField(isQuote ? "validUntil" : "dueDate")}
            />
            {kind !== "depositInvoice" && (
              <TextField
                type="decimal"
                suffix="%"
                placeholder={t("draftEditor.noDeposit")}
                {...getField("depositPct")}
              />
            )}
          </Columns>
        )}
        <DateField
          isOptional
          placeholder={t(isServiceDateDefaulted ? "draftEditor.issueDay" : "common.optional")}
          {...getField("serviceDate")}
        />
        {vatTreatments.length > 1 && (
          <SelectField
            {...getField("chosenVatTreatment")}
            value={vatTreatment}
            options={buildOptions("documents.vatTreatments", vatTreatments)}
          />
        )}
        <TemplateField {...form.getField("templateId")} />
        <TextField type="multiline" hint={t("draftEditor.notesHint")} {...getField("notes")} />
        <Disclosure
          label={t("common.moreOptions")}
          isInitiallyExpanded={isPublicBody || COLLAPSED_FIELDS.some((name) => form.values[name])}
          hasError={COLLAPSED_FIELDS.some((name) => form.getField(name).error)}
        >
          <DateField
            isOptional
            minDate={form.values.serviceDate}
            placeholder={t("common.optional")}
            {...getField("serviceEndDate")}
          />
          <PurchaseOrderField client={form.contact} {...form.getField("purchaseOrder")} />
          <ChoiceField
            options={buildOptions("draftEditor.operationTypes", OPERATION_TYPES)}
            {...getField("operationType")}
          />
          <TextField hint={t("draftEditor.deliveryAddressHint")} {...getField("deliveryAddress")} />
        </Disclosure>
      </Card>
    </Section>
  );
}
