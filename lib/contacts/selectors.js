import { getContactName } from "../../functions/domain/parties.js";
import { memoizeByObject, sortAscending } from "../collections.js";
import { createMatcher, normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";
import { compactPhoneNumber, listEquivalentNumbers, listPhoneNumbers } from "./phone.js";

const getSortKey = memoizeByObject((contact) => normalizeText(getContactName(contact)));

export const getContactSearchText = memoizeByObject(({ name, company, email, phone }) => {
  const numbers = listPhoneNumbers(phone).flatMap(listEquivalentNumbers);
  return normalizeText([name, company, email, phone, ...numbers].join(" "));
});

/** Returns the contacts that are not deleted, by name. */
export const selectContacts = createSelector(["contacts"], (contacts) =>
  sortAscending(
    contacts.rows.filter((contact) => !contact.deletedAt),
    getSortKey,
  ),
);

/** Returns the contact `contactId`, or undefined if it is deleted. */
export function selectLiveContact({ contacts }, contactId) {
  const contact = contacts.get(contactId);
  return contact?.deletedAt ? undefined : contact;
}

/** Returns the name of a contact, even a deleted one, or "" if its row is not pulled yet. */
export function selectContactName({ contacts }, contactId) {
  const contact = contacts.get(contactId);
  return contact ? getContactName(contact) : "";
}

/** A query with digits and no letter is one phone number, whose digit groups keep their order. */
function createContactMatcher(query) {
  if (!/\d/.test(query) || /\p{L}/u.test(query)) return createMatcher(query);
  const spellings = [query.trim(), query.replace(/\D/g, ""), compactPhoneNumber(query)];
  return (searchText) => spellings.some((spelling) => searchText.includes(spelling));
}

/** Returns the `contacts` of `kind` ("all", "client" or "prospect") that match `query`. */
export function searchContacts(contacts, query, kind = "all") {
  const candidates = kind === "all" ? contacts : contacts.filter((row) => row.kind === kind);
  if (query.trim() === "") return candidates;
  const isMatch = createContactMatcher(query);
  return candidates.filter((contact) => isMatch(getContactSearchText(contact)));
}
