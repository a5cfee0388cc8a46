import { StyleSheet, View } from "react-native";

import { getContactName } from "../../functions/domain/parties.js";
import { useI18n } from "../../hooks/useI18n.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Avatar from "../ui/Avatar.jsx";
import Badge from "../ui/Badge.jsx";
import ListRow from "../ui/ListRow.jsx";

export default function ContactRow({ contact, onPress }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const name = getContactName(contact);
  const details = [contact.company && contact.name, contact.address.city].filter(Boolean);
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={details.join(" · ") || t(`contacts.categories.${contact.category}`)}
        trailing={
          contact.kind === "prospect" ? (
            <Badge tone="amber" label={t("contacts.kinds.prospect")} />
          ) : undefined
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.xs, borderRadius: RADII.dialog },
});
