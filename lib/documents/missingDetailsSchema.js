import { object } from "yup";

import { REQUIRED } from "../forms/fields.js";
import { defineAddress, defineCompanyId, defineVatNumber } from "../forms/identifiers.js";

function defineDetail(field, row) {
  if (field === "address") return defineAddress({ isRequired: true });
  if (field === "vatNumber") return defineVatNumber().required(REQUIRED);
  const companyId = defineCompanyId().required(REQUIRED);
  return row.category === "publicBody"
    ? companyId.length(14, { code: "siretRequired" })
    : companyId;
}

/** Returns the `schema` and `initialValues` of a form for the `paths` of `findMissingDetails`. */
export function buildMissingDetailsForm(paths, rowsByOwner) {
  const shapes = { business: {}, contact: {} };
  const initialValues = { business: {}, contact: {} };
  for (const path of paths) {
    const [owner, field] = path.split(".");
    shapes[owner][field] = defineDetail(field, rowsByOwner[owner]);
    initialValues[owner][field] = rowsByOwner[owner][field] ?? "";
  }
  const schema = object({ business: object(shapes.business), contact: object(shapes.contact) });
  return { schema, initialValues };
}
