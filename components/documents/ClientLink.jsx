import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { selectRow } from "../../lib/store/selectors.js";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

/** The client's `name` on a document. It opens the client's card, unless that is deleted. */
export default function ClientLink({ contactId, name }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const contact = useStore(selectRow, "contacts", contactId);
  if (!contact || contact.deletedAt) return <Text variant="section">{name}</Text>;
  return (
    <Touchable
      role="link"
      label={t("documents.openClient", { name })}
      onPress={() => navigation.push("Contact", { contactId })}
      style={styles.link}
    >
      <Text variant="section" style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs, minHeight: TOUCH_TARGET },
  name: { flexShrink: 1 },
});
