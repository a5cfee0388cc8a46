import { DEFAULT_TEMPLATE } from "../../functions/domain/snapshot.js";
import { selectBusiness } from "../business/selectors.js";
import { attachImage, detachImage } from "../media/commands.js";
import { runTransaction } from "../store/transaction.js";
import { selectDefaultTemplate, selectTemplates } from "./selectors.js";

function getLogoTarget(templateId) {
  return { table: "templates", rowId: templateId, field: "logoUrl" };
}

/** A default that the user did not choose must lose to an edit of the Business on another phone. */
function writeAutomaticDefault(transaction, defaultTemplateId) {
  const { id, updatedAt } = selectBusiness(transaction.state);
  transaction.save("business", { id, defaultTemplateId }, { editedAt: updatedAt });
}

/**
 * Creates or updates a template. `logo` is a picked `{ localUri }`, null to remove the logo, or
 * undefined to keep it. The first template becomes the default.
 */
export function saveTemplate(context, { logo, isDefault, ...fields }) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const id = fields.id ?? transaction.createId();
    if (logo) attachImage(transaction, { ...getLogoTarget(id), localUri: logo.localUri });
    if (logo === null) detachImage(transaction, getLogoTarget(id));
    if (!selectDefaultTemplate(state)) writeAutomaticDefault(transaction, id);
    else if (isDefault) transaction.save("business", { id: context.uid, defaultTemplateId: id });
    return transaction.save("templates", {
      ...(!state.templates.get(id) && { ...DEFAULT_TEMPLATE, createdAt: transaction.now }),
      ...fields,
      ...(logo === null && { logoUrl: null }),
      id,
    });
  });
}

/** Issued documents keep their snapshot, and drafts fall back on the default template. */
export function deleteTemplate(context, templateId) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    detachImage(transaction, getLogoTarget(templateId));
    transaction.remove("templates", templateId);
    if (selectDefaultTemplate(state)?.id !== templateId) return;
    const nextTemplate = selectTemplates(state).find(({ id }) => id !== templateId);
    writeAutomaticDefault(transaction, nextTemplate?.id ?? null);
  });
}
