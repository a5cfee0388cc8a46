import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectQuotesToInvoice } from "../../lib/documents/selectors.js";
import DocumentRow from "../documents/DocumentRow.jsx";
import Button from "../ui/Button.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";

const MAX_VISIBLE_COUNT = 3;

export default function QuotesToInvoice({ today }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const quotes = useStore(selectQuotesToInvoice, today);
  if (quotes.length === 0) return null;
  return (
    <Section
      title={t("cockpit.quotesToInvoice")}
      action={
        <Button
          variant="link"
          label={t("common.seeAll", { total: quotes.length })}
          onPress={() => navigation.navigate("Documents", { type: "quote", status: "toInvoice" })}
        />
      }
    >
      <RowGroup>
        {quotes.slice(0, MAX_VISIBLE_COUNT).map(({ id }) => (
          <DocumentRow key={id} documentId={id} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}
