import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectOverpaidInvoices } from "../../lib/documents/overpaidInvoices.js";
import DocumentRow from "../documents/DocumentRow.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";

/** An overpayment inflates the revenue and the contributions until it is reversed or refunded. */
export default function OverpaidInvoices({ today }) {
  const { t } = useI18n();
  const invoices = useStore(selectOverpaidInvoices);
  if (invoices.length === 0) return null;
  return (
    <Section title={t("cockpit.overpaidInvoices")}>
      <PagedRowGroup
        items={invoices}
        initialCount={3}
        renderItem={({ id }) => <DocumentRow documentId={id} today={today} />}
      />
    </Section>
  );
}
