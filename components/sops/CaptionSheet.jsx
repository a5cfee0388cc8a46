import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { setSopImageCaption } from "../../lib/sops/imageCommands.js";
import { captionSchema } from "../../lib/sops/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import TextField from "../ui/TextField.jsx";

export default function CaptionSheet({ image, number, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const form = useForm({
    initialValues: { caption: image.caption },
    schema: captionSchema,
    async onSubmit({ caption }) {
      await setSopImageCaption(context, { imageId: image.id, caption });
      onClose();
    },
  });
  return (
    <FormSheet title={t("sops.image.name", { number })} form={form} onClose={onClose}>
      <TextField
        label={t("sops.image.caption")}
        multiline
        autoFocus
        onSubmit={form.submit}
        {...form.getField("caption")}
      />
    </FormSheet>
  );
}
