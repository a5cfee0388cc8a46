import { sortAscending, sortDescending } from "../collections.js";
import { selectLiveContact } from "../contacts/selectors.js";
import { createSelector } from "../store/createSelector.js";

function getSortKey({ dueDate, createdAt }) {
  return `${dueDate} ${createdAt}`;
}

/** Returns a contact's open follow-ups, the earliest first, then the done ones, the latest first. */
export function selectContactFollowUps(state, contactId) {
  const followUps = state.followUps.findRows("contactId", contactId);
  const openFollowUps = followUps.filter(({ done }) => !done);
  const doneFollowUps = followUps.filter(({ done }) => done);
  return [
    ...sortAscending(openFollowUps, getSortKey),
    ...sortDescending(doneFollowUps, getSortKey),
  ];
}

/** Returns the open follow-ups that are due on or before `today`, the earliest first. */
export const selectDueFollowUps = createSelector(
  ["followUps", "contacts"],
  (followUps, contacts, today) =>
    sortAscending(
      followUps.rows.filter(
        ({ done, dueDate, contactId }) =>
          !done && dueDate <= today && selectLiveContact({ contacts }, contactId),
      ),
      getSortKey,
    ),
);
