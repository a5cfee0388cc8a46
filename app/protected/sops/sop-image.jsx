import { useState } from "react";
import { StyleSheet } from "react-native";

import CaptionSheet from "../../../components/sops/CaptionSheet.jsx";
import SopImage from "../../../components/sops/SopImage.jsx";
import ZoomView from "../../../components/sops/ZoomView.jsx";
import Button from "../../../components/ui/Button.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import Footer from "../../../components/ui/Footer.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Row from "../../../components/ui/Row.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { deleteSopImage } from "../../../lib/sops/imageCommands.js";
import { selectSopImages } from "../../../lib/sops/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

/** The full-screen view of the gallery of `{ sopId }`, starting at `{ index }`. */
export default function SopImageScreen({ navigation, route }) {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm } = useFeedback();
  const images = useStore(selectSopImages, route.params.sopId);
  const [requestedIndex, setRequestedIndex] = useState(route.params.index);
  const [captionTarget, setCaptionTarget] = useState(null);
  const index = Math.min(requestedIndex, images.length - 1);
  const image = images[index];
  const number = index + 1;

  const shiftIndex = (offset) => setRequestedIndex(Math.max(0, index + offset));

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("sops.image.deleteTitle", { number }),
      message: t("sops.image.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSopImage(context, image.id);
    if (images.length === 1) navigation.goBack();
  }

  if (!image) {
    return (
      <Screen>
        <StackHeader title={t("sops.gallery.title")} />
        <EmptyState
          icon="image"
          title={t("sops.gallery.emptyTitle")}
          message={t("sops.gallery.emptyMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t("sops.image.position", { number, total: images.length })}
        action={<IconButton icon="trash-2" label={t("sops.image.delete")} onPress={handleDelete} />}
      />
      <ZoomView key={image.id} onSwipe={shiftIndex}>
        <SopImage imageId={image.id} label={t("sops.image.name", { number })} style={styles.fill} />
      </ZoomView>
      <Footer>
        {image.caption !== "" && (
          <Text numberOfLines={5} style={styles.caption}>
            {image.caption}
          </Text>
        )}
        <Row>
          <IconButton
            icon="chevron-left"
            label={t("sops.image.previous")}
            isDisabled={index === 0}
            onPress={() => shiftIndex(-1)}
          />
          <Button
            variant="outline"
            label={t(image.caption ? "sops.image.editCaption" : "sops.image.addCaption")}
            onPress={() => setCaptionTarget({ image, number })}
            style={styles.fill}
          />
          <IconButton
            icon="chevron-right"
            label={t("sops.image.next")}
            isDisabled={number === images.length}
            onPress={() => shiftIndex(1)}
          />
        </Row>
      </Footer>
      {captionTarget && <CaptionSheet {...captionTarget} onClose={() => setCaptionTarget(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { textAlign: "center" },
});
