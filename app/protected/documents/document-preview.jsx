import { useCallback } from "react";

import Button from "../../../components/ui/Button.jsx";
import ErrorState from "../../../components/ui/ErrorState.jsx";
import Footer from "../../../components/ui/Footer.jsx";
import LoadingState from "../../../components/ui/LoadingState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useAsyncResult } from "../../../hooks/useAsyncResult.js";
import { useDocumentSharing } from "../../../hooks/useDocumentSharing.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { renderDocumentHtml } from "../../../lib/documents/pdf.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";

export default function DocumentPreviewScreen({ route }) {
  const { documentId } = route.params;
  const { t } = useI18n();
  const context = useAccount();
  const { sharePdf } = useDocumentSharing(documentId);
  const { HtmlView } = context.services.views;
  const loadHtml = useCallback(
    () => renderDocumentHtml(context, documentId),
    [context, documentId],
  );
  const { value: html, error, retry } = useAsyncResult(loadHtml);

  return (
    <Screen>
      <StackHeader title={t("documents.actions.preview")} />
      {error && <ErrorState error={error} onRetry={retry} />}
      {!error && !html && <LoadingState />}
      {html && (
        <>
          <HtmlView html={html} label={t("documents.previewLabel")} />
          <Footer>
            <Button icon="share" label={t("documents.actions.share")} onPress={sharePdf} />
          </Footer>
        </>
      )}
    </Screen>
  );
}
