import { storeImage } from "../lib/media/cache.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

const PHOTO_OPTIONS = { maxSizePx: 1600, keepsTransparency: false };
const LOGO_OPTIONS = { maxSizePx: 600, keepsTransparency: true };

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
      confirmLabel: t("media.denied.openSettings"),
    });
    if (isConfirmed) await linking.openSettings();
  }

  return async function pickImages({ source, limit = 1, isLogo = false }) {
    if (!(await imagePicker.requestAccess(source))) {
      await offerSettings(source);
      return [];
    }
    const options = isLogo ? LOGO_OPTIONS : PHOTO_OPTIONS;
    const images = await imagePicker.pick({ source, limit, ...options });
    return Promise.all(
      images.map(async ({ bytes, width, height }) => ({
        localUri: await storeImage(context, bytes),
        width,
        height,
      })),
    );
  };
}
