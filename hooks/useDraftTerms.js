import { useFormik } from "formik";
import { useState } from "react";

import { findDateErrors } from "../functions/domain/validateDraft.js";
import { buildTermsValues, parseTermsValues } from "../lib/documents/draftForm.js";
import { selectProposedVatTreatment } from "../lib/documents/proposedVatTreatment.js";
import { selectRow } from "../lib/store/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useStore } from "./useStore.js";

/** The editor's form for everything but the lines. `onChange` receives the fields to store. */
export function useDraftTerms({ initialDraft, today, isSubmitted, onChange }) {
  const i18n = useI18n();
  const { store } = useAccount();
  // A draft that opens with lines, such as a duplicate, keeps the treatment of those lines.
  const [isTreatmentChosen, setIsTreatmentChosen] = useState(initialDraft.lines.length > 0);
  const { values, touched, setValues, setFieldTouched } = useFormik({
    initialValues: buildTermsValues(initialDraft, i18n),
    initialTouched: initialDraft.invalidInput,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const contact = useStore(selectRow, "contacts", values.contactId);
  const errors = {
    ...parseTermsValues(values).errors,
    ...findDateErrors(values, contact, today),
    ...(!contact && { contactId: { code: "clientRequired" } }),
  };

  function handleChange(name, value) {
    const nextValues = { ...values, [name]: value };
    if (name === "chosenVatTreatment") setIsTreatmentChosen(true);
    if (name === "contactId" && !isTreatmentChosen) {
      nextValues.chosenVatTreatment = selectProposedVatTreatment(store.getState(), value);
    }
    setValues(nextValues);
    onChange(parseTermsValues(nextValues).fields);
  }

  return {
    values,
    contact,
    isValid: Object.keys(errors).length === 0,
    getField: (name) => ({
      value: values[name],
      onChange: (value) => handleChange(name, value),
      onBlur: () => void setFieldTouched(name),
      error:
        errors[name] && (isSubmitted || touched[name])
          ? i18n.describeError(errors[name])
          : undefined,
    }),
  };
}
