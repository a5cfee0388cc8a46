import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useImagePicker } from "../../hooks/useImagePicker.js";
import { addSopImages, assertImageCount } from "../../lib/sops/imageCommands.js";
import { trackImagePick } from "../../lib/sops/pickRecovery.js";
import { MAX_IMAGE_COUNT } from "../../lib/sops/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";

const ICONS_BY_SOURCE = { camera: "camera", library: "image" };

/** `onBeforeAdd` runs once images are picked, so that the editor can store a new SOP first. */
export default function AddImageButtons({ sopId, imageCount, onBeforeAdd }) {
  const { t } = useI18n();
  const context = useAccount();
  const pickImages = useImagePicker();

  async function handleAdd(source) {
    assertImageCount(imageCount + 1);
    const limit = MAX_IMAGE_COUNT - imageCount;
    const images = await trackImagePick(context, sopId, () => pickImages({ source, limit }));
    if (images.length === 0) return;
    await onBeforeAdd?.();
    await addSopImages(context, { sopId, images });
  }

  return (
    <Columns>
      {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
        <Button
          key={source}
          variant="secondary"
          icon={icon}
          label={t(`sops.gallery.sources.${source}`)}
          onPress={() => handleAdd(source)}
          style={styles.button}
        />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
