import DocumentPreviewScreen from "./document-preview.jsx";
import DocumentScreen from "./document.jsx";
import QuoteSignatureScreen from "./quote-signature.jsx";

export const DOCUMENT_SCREENS = {
  Document: DocumentScreen,
  DocumentPreview: DocumentPreviewScreen,
  QuoteSignature: QuoteSignatureScreen,
};
