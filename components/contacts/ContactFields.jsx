import { useI18n } from "../../hooks/useI18n.js";
import {
  CONTACT_CATEGORIES,
  CONTACT_KINDS,
  getApplicableFields,
} from "../../lib/contacts/schemas.js";
import AddressFields from "../business/AddressFields.jsx";
import Card from "../ui/Card.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import Section from "../ui/Section.jsx";
import TextField from "../ui/TextField.jsx";

/** The fields of `contactSchema`. */
export default function ContactFields({ form, isNew }) {
  const { t, buildOptions } = useI18n();
  const isApplicable = getApplicableFields(form.values);
  return (
    <>
      <Card>
        <ChoiceField
          label={t("contacts.category")}
          options={buildOptions("contacts.categories", CONTACT_CATEGORIES)}
          {...form.getField("category")}
        />
        <TextField
          type="name"
          label={t("contacts.name")}
          autoFocus={isNew}
          {...form.getField("name")}
        />
        {isApplicable.company && (
          <TextField
            type="name"
            label={t("contacts.company")}
            hint={t("contacts.companyHint")}
            {...form.getField("company")}
          />
        )}
        <TextField type="email" label={t("common.email")} {...form.getField("email")} />
        <TextField type="phone" label={t("common.phone")} {...form.getField("phone")} />
        <ChoiceField
          label={t("contacts.kind")}
          options={buildOptions("contacts.kinds", CONTACT_KINDS)}
          {...form.getField("kind")}
        />
      </Card>
      <Section title={t("contacts.billing")}>
        <Card>
          <AddressFields form={form} />
          {isApplicable.companyId && (
            <TextField
              type="integer"
              label={t("common.companyId")}
              placeholder={t("common.optional")}
              {...form.getField("companyId")}
            />
          )}
          {isApplicable.vatNumber && (
            <TextField
              type="code"
              label={t("common.vatNumber")}
              placeholder={t("common.optional")}
              {...form.getField("vatNumber")}
            />
          )}
          {isApplicable.serviceCode && (
            <TextField
              type="code"
              label={t("contacts.serviceCode")}
              placeholder={t("common.optional")}
              {...form.getField("serviceCode")}
            />
          )}
        </Card>
      </Section>
      <Card>
        <TextField
          type="multiline"
          label={t("contacts.notes")}
          hint={t("contacts.notesHint")}
          {...form.getField("notes")}
        />
      </Card>
    </>
  );
}
