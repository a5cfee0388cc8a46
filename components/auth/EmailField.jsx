import { useI18n } from "../../hooks/useI18n.js";
import TextField from "../ui/TextField.jsx";

export default function EmailField(props) {
  const { t } = useI18n();
  return (
    <TextField
      type="email"
      label={t("common.email")}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}
