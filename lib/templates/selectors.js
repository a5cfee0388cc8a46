import { selectBusiness } from "../business/selectors.js";
import { sortAscending } from "../collections.js";
import { selectImageSource } from "../media/selectors.js";
import { normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";

export const selectTemplates = createSelector(["templates"], (templates) =>
  sortAscending(templates.rows, ({ name }) => normalizeText(name)),
);

/** Returns undefined when documents take the built-in design. */
export function selectDefaultTemplate(state) {
  return state.templates.get(selectBusiness(state).defaultTemplateId);
}

/** Returns the template of a draft: `templateId`, or the default if that is null or deleted. */
export function selectEffectiveTemplate(state, templateId) {
  return state.templates.get(templateId) ?? selectDefaultTemplate(state);
}

export function selectLogoSource(state, templateId) {
  return selectImageSource(state, "templates", templateId, "logoUrl");
}
