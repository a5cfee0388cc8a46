import { useFormik } from "formik";
import { useEffect, useMemo, useState } from "react";

import { moveItem } from "../lib/collections.js";
import { buildBlankLineValues, buildLineValues, parseLines } from "../lib/documents/draftForm.js";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useI18n } from "./useI18n.js";

/**
 * The editor's form for the lines. `actions` keeps its identity, and an edit replaces only its own
 * line's values, so that the other lines skip rendering. `onChange` receives the fields to store.
 */
export function useDraftLines(initialDraft, onChange) {
  const i18n = useI18n();
  const { random } = useServices();
  const [initialValues] = useState(() => {
    const lines = initialDraft.lines.map((line) => buildLineValues(line, i18n));
    return {
      lines: lines.length > 0 ? lines : [buildBlankLineValues(random.createId())],
      isEdited: false,
    };
  });
  const { values, setValues } = useFormik({ initialValues, validateOnChange: false });

  useEffect(() => {
    if (values.isEdited) onChange({ lines: parseLines(values.lines) });
  }, [onChange, values]);

  const actions = useMemo(() => {
    const editLines = (edit) =>
      void setValues(({ lines }) => ({ lines: edit(lines), isEdited: true }));
    return {
      addLine() {
        const id = random.createId();
        editLines((lines) => [...lines, buildBlankLineValues(id, lines[lines.length - 1])]);
        return id;
      },
      updateLine: (id, fields) =>
        editLines((lines) => lines.map((line) => (line.id === id ? { ...line, ...fields } : line))),
      removeLine: (id) => editLines((lines) => lines.filter((line) => line.id !== id)),
      moveLineUp: (index) => editLines((lines) => moveItem(lines, index, index - 1)),
    };
  }, [random, setValues]);

  return { lineValues: values.lines, actions };
}
