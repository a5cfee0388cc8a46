import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectUnpaidInvoices } from "../../lib/documents/selectors.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import DocumentRow from "../documents/DocumentRow.jsx";
import PaymentSheet from "../payments/PaymentSheet.jsx";
import Button from "../ui/Button.jsx";
import Icon from "../ui/Icon.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const MAX_VISIBLE_COUNT = 3;

function InvoiceRow({ invoice, today, onRecordPayment }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <DocumentRow documentId={invoice.id} today={today} />
      </View>
      <Touchable
        label={`${t("payments.record")}, ${invoice.number}`}
        onPress={onRecordPayment}
        style={[styles.action, { borderColor: colors.inputBorder }]}
      >
        <Icon name="check-circle" size={20} color="accent" />
        <Text variant="metadata" color="accent" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t("payments.record")}
        </Text>
      </Touchable>
    </View>
  );
}

export default function UnpaidInvoices({ today }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const invoices = useStore(selectUnpaidInvoices, today);
  const [payingInvoiceId, setPayingInvoiceId] = useState(null);

  return (
    <>
      {invoices.length > 0 && (
        <Section
          title={t("cockpit.unpaidInvoices")}
          action={
            <Button
              variant="link"
              label={t("common.seeAll", { total: invoices.length })}
              onPress={() =>
                navigation.navigate("Documents", { type: "invoice", status: "unpaid" })
              }
            />
          }
        >
          <RowGroup>
            {invoices.slice(0, MAX_VISIBLE_COUNT).map((invoice) => (
              <InvoiceRow
                key={invoice.id}
                invoice={invoice}
                today={today}
                onRecordPayment={() => setPayingInvoiceId(invoice.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {payingInvoiceId && (
        <PaymentSheet invoiceId={payingInvoiceId} onClose={() => setPayingInvoiceId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  summary: { flex: 1 },
  action: {
    width: 74,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
  label: { textAlign: "center" },
});
