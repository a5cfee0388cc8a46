import { memoizeByObject, sortAscending, sortDescending } from "../collections.js";
import { selectImageSource } from "../media/selectors.js";
import { createMatcher, normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";
import { getBlockText } from "./richText.js";

const getSearchText = memoizeByObject(({ title, body }) => {
  const stepTexts = body.steps.flatMap((step) => [step.title, ...step.blocks.map(getBlockText)]);
  return normalizeText([title, ...stepTexts].join(" "));
});

// Two phones can give images the same position; the id orders those identically everywhere.
const sortImages = memoizeByObject((images) =>
  sortAscending(
    sortAscending(images, ({ id }) => id),
    ({ position }) => position,
  ),
);

/** Returns the SOPs, most recently edited first. */
export const selectSops = createSelector(["sops"], (sops) =>
  sortDescending(sops.rows, ({ updatedAt }) => updatedAt),
);

/** Returns the `sops` whose title and steps contain every word of `query`. */
export function searchSops(sops, query) {
  if (query.trim() === "") return sops;
  const isMatch = createMatcher(query);
  return sops.filter((sop) => isMatch(getSearchText(sop)));
}

export function hasStepContent({ title, blocks }) {
  return title.trim() !== "" || blocks.length > 0;
}

/** Returns the steps that readers see: the editor keeps blank ones. */
export function listWrittenSteps(sop) {
  return sop.body.steps.filter(hasStepContent);
}

export function selectSopImages(state, sopId) {
  return sortImages(state.sopImages.findRows("sopId", sopId));
}

/** Returns null while the image exists only on the phone that added it. */
export function selectSopImageSource(state, imageId) {
  return selectImageSource(state, "sopImages", imageId, "url");
}
