import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectHasRows } from "../../lib/store/selectors.js";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";

/** The Cockpit's empty state, shown until the first document exists. */
export default function FirstSteps() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const hasContacts = useStore(selectHasRows, "contacts");
  const hasDocuments = useStore(selectHasRows, "documents");
  if (hasDocuments) return null;
  return (
    <EmptyState
      icon="compass"
      title={t("cockpit.empty.title")}
      message={t("cockpit.empty.message")}
    >
      {!hasContacts && (
        <Button
          icon="user-plus"
          label={t("cockpit.empty.createClient")}
          onPress={() => navigation.navigate("ContactForm")}
        />
      )}
      <Button
        variant={hasContacts ? "primary" : "secondary"}
        icon="file-plus"
        label={t("cockpit.empty.createQuote")}
        onPress={() => navigation.navigate("Document", { type: "quote" })}
      />
    </EmptyState>
  );
}
