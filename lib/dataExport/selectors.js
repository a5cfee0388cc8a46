import { isIssued } from "../../functions/domain/documentKind.js";
import { groupItems, sortAscending } from "../collections.js";
import { selectImageSource } from "../media/selectors.js";

export function selectIssuedDocuments(state) {
  return state.documents.rows.filter(isIssued);
}

function listSopImages(state) {
  const imagesBySopId = groupItems(state.sopImages.rows, ({ sopId }) => sopId);
  return [...imagesBySopId].flatMap(([sopId, images]) =>
    sortAscending(images, ({ position }) => position).map(({ id }, index) => ({
      name: `Photo ${index + 1} ${state.sops.get(sopId)?.title ?? ""}`.trim(),
      source: selectImageSource(state, "sopImages", id, "url"),
      table: "sopImages",
      rowId: id,
    })),
  );
}

function listTemplateLogos(state) {
  return state.templates.rows
    .map(({ id, name }) => ({
      name: `Logo ${name}`,
      source: selectImageSource(state, "templates", id, "logoUrl"),
      table: "templates",
      rowId: id,
    }))
    .filter(({ source }) => source);
}

/** Returns the logos that issued documents still print, and that no template has any more. */
function listFormerLogos(state, templateLogos) {
  const documentsByLogoUrl = groupItems(
    selectIssuedDocuments(state),
    ({ snapshot }) => snapshot.template.logoUrl,
  );
  return [...documentsByLogoUrl]
    .filter(([url]) => url && !templateLogos.some(({ source }) => source.url === url))
    .map(([url, [document]]) => ({
      name: `Logo ${document.number}`,
      source: { url },
      table: "documents",
      rowId: document.id,
    }));
}

/**
 * Returns `{ name, source, table, rowId }` for each image of the account. `source` is null for a
 * photo that another phone has not uploaded yet.
 */
export function selectExportImages(state) {
  const templateLogos = listTemplateLogos(state);
  return [...templateLogos, ...listFormerLogos(state, templateLogos), ...listSopImages(state)];
}

export function selectExportCounts(state) {
  const templateLogos = listTemplateLogos(state);
  const logoCount = templateLogos.length + listFormerLogos(state, templateLogos).length;
  return {
    documents: selectIssuedDocuments(state).length,
    ledger: state.ledgerEntries.rows.length,
    images: logoCount + state.sopImages.rows.length,
  };
}
