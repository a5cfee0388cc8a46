import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { RADII } from "../../lib/design/tokens.js";
import { getSopTitle } from "../../lib/sops/labels.js";
import { listWrittenSteps, selectSopImages } from "../../lib/sops/selectors.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "../ui/Icon.jsx";
import IconButton from "../ui/IconButton.jsx";
import ListRow from "../ui/ListRow.jsx";
import SopImage from "./SopImage.jsx";

function Cover({ image }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors.softAccent }]}>
      {image ? (
        <SopImage imageId={image.id} contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="book-open" size={20} color="accent" />
      )}
    </View>
  );
}

export default function SopRow({ sop, onPress, onShowActions }) {
  const { t } = useI18n();
  const images = useStore(selectSopImages, sop.id);
  const title = getSopTitle(t, sop);
  const details = [
    t("sops.stepCount", { count: listWrittenSteps(sop).length }),
    images.length > 0 && t("sops.imageCount", { count: images.length }),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<Cover image={images[0]} />}
          title={title}
          subtitle={details.filter(Boolean).join(" · ")}
          trailing={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        variant="plain"
        icon="more-vertical"
        label={t("sops.actionsOf", { title })}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
  cover: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.small,
  },
});
