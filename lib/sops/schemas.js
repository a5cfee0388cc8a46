import { object } from "yup";

import { BusinessRuleError } from "../../functions/domain/errors.js";
import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { defineText } from "../forms/fields.js";

export const MAX_STEP_COUNT = 100;
export const MAX_IMAGE_COUNT = 50;

const MAX_CAPTION_LENGTH = 500;

export const captionSchema = object({ caption: defineText(MAX_CAPTION_LENGTH) });

/** Returns the error of an SOP's or a step's `title`, or null. A title may be empty. */
export function findTitleError(title) {
  if (title.length <= MAX_NAME_LENGTH) return null;
  return new BusinessRuleError("sopTitleTooLong", { max: MAX_NAME_LENGTH });
}
