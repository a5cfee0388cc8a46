import { getContactName } from "../../functions/domain/parties.js";
import { memoizeByObject } from "../collections.js";
import { selectUpcomingDeadlines } from "../finance/deadlines.js";

// A deadline is `{ id, kind, date, title, route }`. `route` holds the name and the parameters of
// the screen that it opens.

const listOpenShardRows = memoizeByObject((shard) =>
  shard.filter((row) => (row.dueDate ?? row.deadline) && !row.done && row.status !== "done"),
);

function listOpenRows(table) {
  return table.shards.flatMap(listOpenShardRows);
}

function buildDeadline(kind, { id, dueDate, deadline, title }, route) {
  return { id, kind, date: dueDate ?? deadline, title, route };
}

export function selectFollowUpDeadlines(state) {
  return listOpenRows(state.followUps).flatMap((followUp) => {
    const contact = state.contacts.get(followUp.contactId);
    if (!contact || contact.deletedAt) return [];
    const route = ["Contact", { contactId: contact.id }];
    return buildDeadline("followUp", { ...followUp, title: getContactName(contact) }, route);
  });
}

/** Periods that are due on the same day, as a new business's first ones are, give one deadline. */
export function selectDeclarationDeadlines(state, today) {
  const dates = new Set(selectUpcomingDeadlines(state, today).map(({ deadline }) => deadline));
  return [...dates].map((deadline) =>
    buildDeadline("declaration", { id: `declaration-${deadline}`, deadline }, ["Declarations"]),
  );
}

/** Returns every unfinished follow-up, mission, deliverable, task and declaration with a date. */
export function selectDeadlines(state, today) {
  return [
    ...selectDeclarationDeadlines(state, today),
    ...listOpenRows(state.missions).map((mission) =>
      buildDeadline("mission", mission, ["Mission", { missionId: mission.id }]),
    ),
    ...listOpenRows(state.deliverables).flatMap((deliverable) => {
      const mission = state.missions.get(deliverable.missionId);
      if (!mission || mission.status === "done") return [];
      return buildDeadline("deliverable", deliverable, ["Mission", { missionId: mission.id }]);
    }),
    ...selectFollowUpDeadlines(state),
    ...listOpenRows(state.tasks).map((task) => buildDeadline("task", task, ["Tasks"])),
  ];
}
