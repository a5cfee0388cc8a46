import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import ListRow from "../../ui/ListRow.jsx";
import RowGroup from "../../ui/RowGroup.jsx";

/** Issuing freezes the bank details, so a draft invoice is the last chance to add them. */
export default function BankDetailsPrompt() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const business = useStore(selectBusiness);
  if (business.iban) return null;
  return (
    <RowGroup>
      <ListRow
        icon="credit-card"
        title={t("draftEditor.addIban.title")}
        subtitle={t("draftEditor.addIban.hint")}
        onPress={() => navigation.navigate("BusinessDetails")}
      />
    </RowGroup>
  );
}
