import { useLayoutEffect } from "react";
import { Keyboard } from "react-native";

import DocumentLines from "../../../components/documents/DocumentLines.jsx";
import SignaturePad from "../../../components/documents/SignaturePad.jsx";
import TotalsCard from "../../../components/documents/TotalsCard.jsx";
import Button from "../../../components/ui/Button.jsx";
import Footer from "../../../components/ui/Footer.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import TextField from "../../../components/ui/TextField.jsx";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { calculateAdvanceCents } from "../../../lib/documents/advance.js";
import { signQuote } from "../../../lib/documents/quotes.js";
import { signatureSchema } from "../../../lib/documents/signature.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

/** The screen that the user hands to the client, who reads and signs the quote `{ quoteId }`. */
export default function QuoteSignatureScreen({ navigation, route }) {
  const { quoteId } = route.params;
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const quote = useStore(selectRow, "documents", quoteId);
  const form = useForm({
    initialValues: { signerName: quote.snapshot.client.name, signature: "" },
    schema: signatureSchema,
    async onSubmit(values) {
      await signQuote(context, { ...values, quoteId });
      showMessage(t("issuing.signing.done"));
      context.services.haptics.signalSuccess();
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  // On iOS, a stroke towards the right would start the back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <Screen>
      <StackHeader
        title={t("issuing.signing.title", { number: quote.number })}
        action={
          <IconButton
            icon="eye"
            label={t("documents.actions.preview")}
            onPress={() => navigation.navigate("DocumentPreview", { documentId: quoteId })}
          />
        }
      />
      <FormBody>
        <TextField
          type="name"
          label={t("issuing.signing.signerName")}
          onSubmit={Keyboard.dismiss}
          {...form.getField("signerName")}
        />
        <TotalsCard
          totals={quote}
          deductions={quote.deductions}
          vatTreatment={quote.vatTreatment}
        />
        {quote.depositPct > 0 && (
          <Text>
            {t("issuing.signing.deposit", {
              depositPct: quote.depositPct,
              amountCents: calculateAdvanceCents(quote),
            })}
          </Text>
        )}
        <DocumentLines lines={quote.lines} />
        {quote.notes !== "" && <Text color="muted">{quote.notes}</Text>}
      </FormBody>
      <Footer maxWidth={MAX_FORM_WIDTH}>
        <SignaturePad {...form.getField("signature")} />
        <Button icon="check" label={t("issuing.signing.submit")} onPress={form.submit} />
      </Footer>
    </Screen>
  );
}
