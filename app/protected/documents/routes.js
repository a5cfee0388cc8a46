import DocumentPreviewScreen from "./document-preview.jsx";
import DocumentScreen from "./document.jsx";

export const DOCUMENT_SCREENS = {
  Document: DocumentScreen,
  DocumentPreview: DocumentPreviewScreen,
};
