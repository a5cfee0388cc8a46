import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useImagePicker } from "../../hooks/useImagePicker.js";
import { COLORS, RADII, TOUCH_TARGET } from "../../lib/design/tokens.js";
import MediaImage from "../media/MediaImage.jsx";
import Button from "../ui/Button.jsx";
import IconButton from "../ui/IconButton.jsx";
import Row from "../ui/Row.jsx";

/** `value` is an image source or null. It shows on white in both themes, as it prints. */
export default function LogoField({ value, onChange }) {
  const { t } = useI18n();
  const pickImages = useImagePicker();

  async function handlePick() {
    const [image] = await pickImages({ source: "library", limit: 1, isLogo: true });
    if (image) onChange({ url: null, localUri: image.localUri });
  }

  return (
    <Row>
      {value && (
        <MediaImage
          source={value}
          label={t("templates.logo.label")}
          style={[styles.logo, { backgroundColor: COLORS.light.page }]}
        />
      )}
      <Button
        variant="outline"
        icon={value ? undefined : "image"}
        label={t(value ? "templates.logo.replace" : "templates.logo.add")}
        onPress={handlePick}
        style={styles.button}
      />
      {value && (
        <IconButton
          variant="plain"
          icon="x"
          label={t("templates.logo.remove")}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: TOUCH_TARGET, borderRadius: RADII.small },
  button: { flex: 1 },
});
