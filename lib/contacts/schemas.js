import { object, string } from "yup";

import { MAX_TEXT_LENGTH } from "../../functions/domain/limits.js";
import { defineEmail, defineText, REQUIRED } from "../forms/fields.js";
import { defineAddress, defineCompanyId, defineVatNumber } from "../forms/identifiers.js";

export const CONTACT_KINDS = ["client", "prospect"];
export const CONTACT_CATEGORIES = ["business", "publicBody", "consumer"];

/** Returns which of the category-specific fields apply to a contact. */
export function getApplicableFields({ category, address }) {
  const isProfessional = category !== "consumer";
  return {
    company: isProfessional,
    companyId: isProfessional && address.country === "FR",
    vatNumber: isProfessional,
    serviceCode: category === "publicBody",
  };
}

/** A field that the form hides is cleared, so that it neither blocks saving nor gets printed. */
function clearUnlessApplicable(field, schema) {
  return schema.when(["category", "address"], ([category, address]) =>
    getApplicableFields({ category, address })[field] ? schema : schema.transform(() => ""),
  );
}

export const contactSchema = object({
  kind: string().oneOf(CONTACT_KINDS).default("client"),
  category: string().oneOf(CONTACT_CATEGORIES).default("business"),
  name: defineText().required(REQUIRED),
  company: clearUnlessApplicable("company", defineText()),
  email: defineEmail(),
  phone: defineText(),
  address: defineAddress({ isRequired: false }),
  companyId: clearUnlessApplicable("companyId", defineCompanyId()),
  vatNumber: clearUnlessApplicable("vatNumber", defineVatNumber()),
  serviceCode: clearUnlessApplicable("serviceCode", defineText()),
  notes: defineText(MAX_TEXT_LENGTH),
});

export const EMPTY_CONTACT = contactSchema.cast({}, { assert: false });
