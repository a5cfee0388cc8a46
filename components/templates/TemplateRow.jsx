import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { COLORS, RADII } from "../../lib/design/tokens.js";
import { selectDefaultTemplate, selectLogoSource } from "../../lib/templates/selectors.js";
import MediaImage from "../media/MediaImage.jsx";
import Badge from "../ui/Badge.jsx";
import ListRow from "../ui/ListRow.jsx";

export default function TemplateRow({ template, onPress }) {
  const { t } = useI18n();
  const logo = useStore(selectLogoSource, template.id);
  const isDefault = useStore(selectDefaultTemplate)?.id === template.id;
  return (
    <ListRow
      title={template.name}
      subtitle={t(`templates.layoutDescriptions.${template.layout}`)}
      leading={
        <View style={styles.thumbnail}>
          {logo && (
            <MediaImage
              source={logo}
              style={[styles.logo, { backgroundColor: COLORS.light.page }]}
            />
          )}
          <View style={[styles.band, { backgroundColor: template.accentHex }]} />
        </View>
      }
      trailing={
        isDefault ? (
          <View>
            <Badge tone="accent" label={t("templates.default")} />
          </View>
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: RADII.small, overflow: "hidden" },
  logo: { height: 36 },
  band: { flex: 1 },
});
