import { selectMissingFacturXDetails } from "../facturx/availability.js";
import { checkIssuable } from "./issue.js";

async function findMandatoryPaths(context, draft) {
  try {
    await checkIssuable(context, draft);
    return [];
  } catch (error) {
    if (error.code !== "missingDetails") throw error;
    return error.values.paths;
  }
}

/**
 * Returns what to ask before issuing `draft` as `{ contactId, paths, optionalPaths }`, or null. An
 * optional detail in `offeredPaths` is not asked again. Throws any other refusal of the draft.
 */
export async function findDetailsRequest(context, draft, offeredPaths = []) {
  const paths = await findMandatoryPaths(context, draft);
  const optionalPaths = selectMissingFacturXDetails(context.store.getState(), draft).filter(
    (path) => !paths.includes(path) && !offeredPaths.includes(path),
  );
  if (paths.length === 0 && optionalPaths.length === 0) return null;
  return { contactId: draft.contactId, paths, optionalPaths };
}
