import { getContactName } from "../../functions/domain/parties.js";
import { memoizeByObject, sortAscending } from "../collections.js";
import { createMatcher, normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";

const getSortKey = memoizeByObject((contact) => normalizeText(getContactName(contact)));

export const getContactSearchText = memoizeByObject(({ name, company, email, phone }) =>
  normalizeText([name, company, email, phone].join(" ")),
);

/** Returns the contacts that are not deleted, by name. */
export const selectContacts = createSelector(["contacts"], (contacts) =>
  sortAscending(
    contacts.rows.filter((contact) => !contact.deletedAt),
    getSortKey,
  ),
);

export function searchContacts(contacts, query) {
  if (query.trim() === "") return contacts;
  const isMatch = createMatcher(query);
  return contacts.filter((contact) => isMatch(getContactSearchText(contact)));
}
