import { useState } from "react";

import DocumentDetails from "../../../components/documents/DocumentDetails.jsx";
import DraftEditor from "../../../components/documents/editor/DraftEditor.jsx";
import MissingDetailsSheet from "../../../components/documents/MissingDetailsSheet.jsx";
import PaymentSheet from "../../../components/payments/PaymentSheet.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import { useIssuing } from "../../../hooks/useIssuing.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectIsEditable } from "../../../lib/documents/drafts.js";
import { useServices } from "../../../providers/ServicesProvider.jsx";

/** Opens `{ documentId }`, or starts a draft from `{ type, contactId }`. */
export default function DocumentScreen({ route }) {
  const { random } = useServices();
  const [newDocumentId] = useState(random.createId);
  const { documentId = newDocumentId, type = "quote", contactId = null } = route.params;
  const isEditable = useStore(selectIsEditable, documentId);
  const { issueDraft, isIssuing, detailsRequest } = useIssuing();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const [editorKey, setEditorKey] = useState(0);
  const sharedProps = {
    documentId,
    onIssue: issueDraft,
    onRecordPayment: () => setIsPaymentOpen(true),
  };

  return (
    <Screen>
      {isEditable && !isIssuing ? (
        <DraftEditor
          key={editorKey}
          defaults={{ type, contactId }}
          onExternalChange={() => setEditorKey(editorKey + 1)}
          {...sharedProps}
        />
      ) : (
        <DocumentDetails isIssuing={isIssuing} {...sharedProps} />
      )}
      {detailsRequest && (
        <MissingDetailsSheet key={detailsRequest.paths.join()} {...detailsRequest} />
      )}
      {isPaymentOpen && (
        <PaymentSheet invoiceId={documentId} onClose={() => setIsPaymentOpen(false)} />
      )}
    </Screen>
  );
}
