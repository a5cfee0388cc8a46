import { useState } from "react";

import { pickChangedFields } from "../lib/forms/changedFields.js";
import { useForm } from "./useForm.js";

/**
 * `useForm` for a stored row. If `initialValues` has an `id`, `onSubmit` receives that id and the
 * edited fields only, so saving keeps what sync has changed in the others. Otherwise it gets all.
 */
export function useRowForm({ initialValues, schema, onSubmit, errorFields }) {
  const [openingValues] = useState(initialValues);
  return useForm({
    initialValues: openingValues,
    schema,
    errorFields,
    onSubmit(values) {
      if (!values.id) return onSubmit(values);
      const openingFields = schema.cast(openingValues, { assert: false });
      return onSubmit({ ...pickChangedFields(values, openingFields), id: values.id });
    },
  });
}
