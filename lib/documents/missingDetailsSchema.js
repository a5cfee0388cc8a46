import { boolean, object } from "yup";

import { defineEmail, REQUIRED } from "../forms/fields.js";
import { defineAddress, defineCompanyId, defineVatNumber } from "../forms/identifiers.js";

/** The same form can move a client abroad, where no SIREN exists. */
export function isCompanyIdApplicable(editedAddress) {
  return !editedAddress || editedAddress.country === "FR";
}

function defineRequestedCompanyId(row, isRequired) {
  let schema = defineCompanyId();
  if (isRequired) schema = schema.required(REQUIRED);
  if (row.category === "publicBody") schema = schema.length(14, { code: "siretRequired" });
  return defineCompanyId().when("address", ([address], hiddenSchema) =>
    isCompanyIdApplicable(address) ? schema : hiddenSchema.transform(() => ""),
  );
}

function defineDetail(field, row, isRequired) {
  if (field === "address") return defineAddress({ isRequired });
  if (field === "vatNumber") return defineVatNumber().required(REQUIRED);
  if (field === "email") return defineEmail();
  return defineRequestedCompanyId(row, isRequired);
}

/**
 * Returns the `schema` and `initialValues` of a form for the mandatory `paths` and for the
 * `optionalPaths`, which may stay empty.
 */
export function buildMissingDetailsForm({ paths, optionalPaths }, rowsByOwner) {
  const shapes = { business: {}, contact: {} };
  const initialValues = { business: {}, contact: {} };
  for (const path of [...paths, ...optionalPaths]) {
    const [owner, field] = path.split(".");
    shapes[owner][field] = defineDetail(field, rowsByOwner[owner], paths.includes(path));
    initialValues[owner][field] = rowsByOwner[owner][field] ?? "";
  }
  if (shapes.business.companyId) {
    shapes.business.isCompanyIdPending = boolean().when("companyId", ([companyId], schema) =>
      schema.default(!companyId),
    );
  }
  const schema = object({ business: object(shapes.business), contact: object(shapes.contact) });
  return { schema, initialValues };
}
