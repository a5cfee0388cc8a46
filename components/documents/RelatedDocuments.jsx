import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectRelatedDocuments } from "../../lib/documents/selectors.js";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import DocumentRow from "./DocumentRow.jsx";

export default function RelatedDocuments({ document, today }) {
  const { t } = useI18n();
  const documents = useStore(selectRelatedDocuments, document);
  if (documents.length === 0) return null;
  return (
    <Section title={t("documents.related")}>
      <RowGroup>
        {documents.map(({ id }) => (
          <DocumentRow key={id} documentId={id} today={today} isClientHidden />
        ))}
      </RowGroup>
    </Section>
  );
}
