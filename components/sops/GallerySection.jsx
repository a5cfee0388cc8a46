import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import { selectSopImages } from "../../lib/sops/selectors.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Button from "../ui/Button.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import AddImageButtons from "./AddImageButtons.jsx";
import SopImage from "./SopImage.jsx";

const Tile = memo(function Tile({ image: { id, sopId, caption }, index }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const number = index + 1;
  return (
    <Touchable
      label={t("sops.image.open", { number })}
      accessibilityHint={caption}
      onPress={() => navigation.navigate("SopImage", { sopId, index })}
      style={styles.tile}
    >
      <SopImage
        imageId={id}
        contentFit="cover"
        style={[styles.thumbnail, { backgroundColor: colors.card }]}
      />
      <Text variant="metadata" color="muted" numberOfLines={2}>
        {caption ? `${number}. ${caption}` : t("sops.image.name", { number })}
      </Text>
    </Touchable>
  );
});

export default function GallerySection({ sopId, onBeforeAdd }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const images = useStore(selectSopImages, sopId);
  return (
    <Section
      title={t("sops.gallery.title")}
      action={
        images.length > 0 && (
          <Button
            variant="link"
            label={t("sops.gallery.arrange")}
            onPress={() => navigation.navigate("SopGallery", { sopId })}
          />
        )
      }
    >
      {images.length > 0 ? (
        <View style={styles.grid}>
          {images.map((image, index) => (
            <Tile key={image.id} image={image} index={index} />
          ))}
        </View>
      ) : (
        <Text color="muted">{t("sops.gallery.emptyMessage")}</Text>
      )}
      <AddImageButtons sopId={sopId} imageCount={images.length} onBeforeAdd={onBeforeAdd} />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xxs },
  tile: { width: "33.3%", gap: SPACING.xxs, padding: SPACING.xxs },
  thumbnail: { aspectRatio: 1, borderRadius: RADII.control },
});
