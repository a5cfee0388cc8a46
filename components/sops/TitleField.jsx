import { useI18n } from "../../hooks/useI18n.js";
import { findTitleError } from "../../lib/sops/schemas.js";
import TextField from "../ui/TextField.jsx";

export default function TitleField({ value, ...props }) {
  const { describeError } = useI18n();
  const error = findTitleError(value);
  return <TextField value={value} error={error ? describeError(error) : undefined} {...props} />;
}
