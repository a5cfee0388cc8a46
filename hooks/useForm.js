import { getIn, useFormik, yupToFormErrors } from "formik";
import { useRef, useState } from "react";
import { ValidationError } from "yup";

import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

function validateValues(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return yupToFormErrors(error);
  }
}

/**
 * Formik with a Yup `schema`. `onSubmit` receives the cast values. If it throws an error whose code
 * is a key of `errorFields`, the message appears under that field; `submit` rethrows any other.
 */
export function useForm({ initialValues, schema, onSubmit, errorFields = {} }) {
  const { t, describeError } = useI18n();
  const { showMessage } = useFeedback();
  const [refusal, setRefusal] = useState(null);
  // A ref, because `onSubmit` can navigate before React renders the submitting state.
  const isSubmittingRef = useRef(false);
  const formik = useFormik({
    initialValues,
    validate: (values) => validateValues(schema, values),
    async onSubmit(values) {
      try {
        await onSubmit(schema.cast(values));
      } catch (error) {
        if (!errorFields[error.code]) throw error;
        setRefusal({ error, values });
      }
    },
  });

  function getError(name) {
    if (refusal?.values === formik.values && errorFields[refusal.error.code] === name) {
      return refusal.error;
    }
    return getIn(formik.touched, name) && getIn(formik.errors, name);
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isBusy: formik.isSubmitting,
    isSubmitting: () => isSubmittingRef.current,
    /** Merges top-level `fields` into the values. */
    setValues: (fields) => void formik.setValues((values) => ({ ...values, ...fields })),

    /** Returns the `value`, `onChange`, `onBlur` and `error` props of the control for `name`. */
    getField(name) {
      const error = getError(name);
      return {
        value: getIn(formik.values, name),
        onChange: (value) => void formik.setFieldValue(name, value),
        onBlur: () => void formik.setFieldTouched(name),
        error: error ? describeError(error) : undefined,
      };
    },

    async submit() {
      if (isSubmittingRef.current) return;
      // The invalid field may be scrolled out of view.
      if (!schema.isValidSync(formik.values)) showMessage(t("common.checkFields"));
      isSubmittingRef.current = true;
      try {
        await formik.submitForm();
      } finally {
        isSubmittingRef.current = false;
      }
    },
  };
}
