import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import AddImageButtons from "../../../components/sops/AddImageButtons.jsx";
import CaptionSheet from "../../../components/sops/CaptionSheet.jsx";
import GalleryRow from "../../../components/sops/GalleryRow.jsx";
import Footer from "../../../components/ui/Footer.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useContentStyle } from "../../../hooks/useContentStyle.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { moveSopImage } from "../../../lib/sops/imageCommands.js";
import { selectSopImages } from "../../../lib/sops/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

// Leaves horizontal swipes to the system's back gesture.
const DRAG_ACTIVATION_DISTANCE = 8;

/** Reorders and captions the images of `{ sopId }`. */
export default function SopGalleryScreen({ navigation, route }) {
  const { sopId } = route.params;
  const { t } = useI18n();
  const context = useAccount();
  const { showError } = useFeedback();
  const contentStyle = useContentStyle();
  const images = useStore(selectSopImages, sopId);
  // The list renders a row again only when its item changes, so each item carries its index.
  const items = useMemo(() => images.map((image, index) => ({ image, index })), [images]);
  const [captionTarget, setCaptionTarget] = useState(null);
  const [listKey, setListKey] = useState(0);

  const moveImage = (image, toIndex) => moveSopImage(context, { imageId: image.id, toIndex });

  async function handleDragEnd({ data, to }) {
    try {
      await moveImage(data[to].image, to);
    } catch (error) {
      // The list keeps a dropped row in its new position until it mounts again.
      setListKey(listKey + 1);
      showError(error);
    }
  }

  return (
    <Screen>
      <StackHeader title={t("sops.gallery.title")}>
        <Text color="muted">
          {t(images.length > 0 ? "sops.gallery.arrangeHint" : "sops.gallery.emptyMessage")}
        </Text>
      </StackHeader>
      <DraggableFlatList
        key={listKey}
        data={items}
        keyExtractor={({ image }) => image.id}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragEnd={handleDragEnd}
        containerStyle={styles.list}
        contentContainerStyle={contentStyle}
        renderItem={({ item: { image, index }, drag, isActive }) => (
          <GalleryRow
            image={image}
            index={index}
            imageCount={images.length}
            isDragged={isActive}
            onDrag={drag}
            onMove={(toIndex) => moveImage(image, toIndex)}
            onOpen={() => navigation.navigate("SopImage", { sopId, index })}
            onEditCaption={() => setCaptionTarget({ image, number: index + 1 })}
          />
        )}
      />
      <Footer>
        <AddImageButtons sopId={sopId} imageCount={images.length} />
      </Footer>
      {captionTarget && <CaptionSheet {...captionTarget} onClose={() => setCaptionTarget(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
