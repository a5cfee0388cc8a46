import { useI18n } from "../../hooks/useI18n.js";
import TextField from "../ui/TextField.jsx";

/** The order number of `client` (optional). A public body calls it a commitment number. */
export default function PurchaseOrderField({ client, ...field }) {
  const { t } = useI18n();
  const name = client?.category === "publicBody" ? "commitmentNumber" : "purchaseOrder";
  return (
    <TextField
      type="code"
      label={t(`documents.fields.${name}`)}
      placeholder={t("common.optional")}
      {...field}
    />
  );
}
