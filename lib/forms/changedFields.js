import { dequal } from "dequal";

/** Returns the fields that the user edited, so that saving keeps what sync changed in the others. */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !dequal(value, initialValues[name])),
  );
}
