import { pickImages } from "../lib/media/picking.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/**
 * Returns `pickImages({ source, limit, isLogo })`, where `source` is "library" or "camera". It
 * resolves to cached `{ localUri, width, height }` images, or to none if cancelled or denied.
 */
export function useImagePicker() {
  const context = useAccount();
  const { t } = useI18n();
  const { confirm } = useFeedback();
  const { imagePicker, linking } = context.services;

  async function offerSettings(source) {
    const isConfirmed = await confirm({
      title: t(`media.denied.${source}`),
      message: t("media.denied.message"),
      confirmLabel: t("common.openSettings"),
    });
    if (isConfirmed) await linking.openSettings();
  }

  return async (options) => {
    if (await imagePicker.requestAccess(options.source)) return pickImages(context, options);
    await offerSettings(options.source);
    return [];
  };
}
