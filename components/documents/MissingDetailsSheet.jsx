import { useState } from "react";

import { getContactName } from "../../functions/domain/parties.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { saveMissingDetails } from "../../lib/documents/issue.js";
import {
  buildMissingDetailsForm,
  isCompanyIdApplicable,
} from "../../lib/documents/missingDetailsSchema.js";
import { selectRow } from "../../lib/store/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import AddressFields from "../business/AddressFields.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

function PartyFields({ form, owner, title, optionalPaths }) {
  const { t } = useI18n();
  const values = form.values[owner];
  if (Object.keys(values).length === 0) return null;
  const getHint = (field) =>
    optionalPaths.includes(`${owner}.${field}`) ? t("facturx.optionalHint") : undefined;
  return (
    <Card>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      {"address" in values && (
        <AddressFields form={form} name={`${owner}.address`} isOwnAddress={owner === "business"} />
      )}
      {"companyId" in values && isCompanyIdApplicable(values.address) && (
        <TextField
          type="integer"
          label={t(`facturx.companyId.${owner}`)}
          hint={getHint("companyId")}
          {...form.getField(`${owner}.companyId`)}
        />
      )}
      {"vatNumber" in values && (
        <TextField
          type="code"
          label={t(`issuing.vatNumber.${owner}`)}
          hint={t(`issuing.vatNumberHint.${owner}`)}
          {...form.getField(`${owner}.vatNumber`)}
        />
      )}
      {"email" in values && (
        <TextField
          type="email"
          label={t("facturx.clientEmail")}
          hint={getHint("email")}
          {...form.getField(`${owner}.email`)}
        />
      )}
    </Card>
  );
}

/**
 * Asks for the mandatory details at `paths`, and for those at `optionalPaths`, which only Factur-X
 * needs. Calls `onClose` with "saved", "skipped" or "cancelled".
 */
export default function MissingDetailsSheet({ contactId, paths, optionalPaths, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const business = useStore(selectBusiness);
  const contact = useStore(selectRow, "contacts", contactId);
  const [formDefinition] = useState(() =>
    buildMissingDetailsForm({ paths, optionalPaths }, { business, contact }),
  );
  const form = useForm({
    ...formDefinition,
    async onSubmit(values) {
      await saveMissingDetails(context, contactId, values);
      onClose("saved");
    },
  });
  const isSkippable = paths.length === 0;
  const footer = (
    <>
      <Button label={t("issuing.saveDetails")} onPress={form.submit} />
      {isSkippable && (
        <Button variant="secondary" label={t("facturx.skip")} onPress={() => onClose("skipped")} />
      )}
    </>
  );
  const partyProps = { form, optionalPaths };

  return (
    <Sheet
      title={t(isSkippable ? "facturx.title" : "issuing.missingTitle")}
      isDirty={form.isDirty}
      onClose={() => onClose("cancelled")}
      footer={footer}
    >
      <Text color="muted">
        {t(isSkippable ? "facturx.requestMessage" : "issuing.missingMessage")}
      </Text>
      <PartyFields {...partyProps} owner="business" title={business.legalName} />
      <PartyFields {...partyProps} owner="contact" title={getContactName(contact)} />
    </Sheet>
  );
}
