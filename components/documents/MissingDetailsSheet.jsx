import { useState } from "react";

import { getContactName } from "../../functions/domain/parties.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { saveMissingDetails } from "../../lib/documents/issue.js";
import { buildMissingDetailsForm } from "../../lib/documents/missingDetailsSchema.js";
import { selectRow } from "../../lib/store/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import AddressFields from "../business/AddressFields.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

function PartyFields({ form, owner, title }) {
  const { t } = useI18n();
  const values = form.values[owner];
  if (Object.keys(values).length === 0) return null;
  return (
    <Card>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      {"address" in values && (
        <AddressFields form={form} name={`${owner}.address`} isOwnAddress={owner === "business"} />
      )}
      {"companyId" in values && (
        <TextField
          type="integer"
          label={t("common.companyId")}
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
    </Card>
  );
}

/** Asks for the mandatory details at `paths`. Calls `onClose` with whether they were saved. */
export default function MissingDetailsSheet({ contactId, paths, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const business = useStore(selectBusiness);
  const contact = useStore(selectRow, "contacts", contactId);
  const [formDefinition] = useState(() => buildMissingDetailsForm(paths, { business, contact }));
  const form = useForm({
    ...formDefinition,
    async onSubmit(values) {
      await saveMissingDetails(context, contactId, values);
      onClose(true);
    },
  });

  return (
    <Sheet
      title={t("issuing.missingTitle")}
      isDirty={form.isDirty}
      onClose={() => onClose(false)}
      footer={<Button label={t("issuing.saveDetails")} onPress={form.submit} />}
    >
      <Text color="muted">{t("issuing.missingMessage")}</Text>
      <PartyFields form={form} owner="business" title={business.legalName} />
      <PartyFields form={form} owner="contact" title={getContactName(contact)} />
    </Sheet>
  );
}
