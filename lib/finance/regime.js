import { getCalendarDate } from "../../functions/domain/dates.js";
import { memoizeByObject } from "../collections.js";

/** "none" is a sole proprietor who is taxed on actual profit, outside the micro regime. */
export const DECLARATION_FREQUENCIES = ["monthly", "quarterly", "none"];

export function isSoleProprietor(business) {
  return business.legalForm === "EI";
}

/** URSSAF applies the monthly frequency unless the user has opted for another. */
export function getDeclarationFrequency(business) {
  return isSoleProprietor(business) ? (business.declarationFrequency ?? "monthly") : "none";
}

export function isMicroEnterprise(business) {
  return getDeclarationFrequency(business) !== "none";
}

/** Returns the calendar date of Business Setup, as opposed to the business's own `startDate`. */
export const getSetupDate = memoizeByObject((business) =>
  getCalendarDate(business.createdAt, business.timeZone),
);
