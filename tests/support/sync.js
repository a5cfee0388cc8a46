import { ServiceError } from "../../lib/errors.js";
import { getShardIndex } from "../../lib/store/table.js";
import { runTransaction } from "../../lib/store/transaction.js";
import { synchronizeNow } from "../../lib/sync/commands.js";
import { listRows } from "./accounts.js";

export function buildTask(id, title = "Relevé") {
  return { id, title, project: "", done: false };
}

export function putTask(context, id, title) {
  return runTransaction(context, (transaction) => transaction.save("tasks", buildTask(id, title)));
}

export function removeTask(context, id) {
  return runTransaction(context, (transaction) => transaction.remove("tasks", id));
}

export function getTaskTitles(context) {
  return Object.fromEntries(listRows(context, "tasks").map(({ id, title }) => [id, title]));
}

/**
 * Makes `service[name]` reject with `code` when `isAffected(...parameters)`. With `isReplyLost`, the
 * request reaches the server first. Returns a function that removes the fault.
 */
export function injectFault(service, name, { code, isAffected = () => true, isReplyLost }) {
  const sendRequest = service[name];
  service[name] = async (...parameters) => {
    if (!isAffected(...parameters)) return sendRequest(...parameters);
    if (isReplyLost) await Promise.allSettled([sendRequest(...parameters)]);
    throw new ServiceError(code);
  };
  return () => {
    service[name] = sendRequest;
  };
}

/** Truncates the stored shard that holds the row `id` of `table`. */
export function corruptShard({ services, uid }, table, id) {
  const key = `alidade/v1/${uid}/${table}/${getShardIndex(id)}`;
  return services.keyValueStorage.setItem(key, '{"version":1,"ite'.padEnd(1025));
}

export async function listAccountKeys({ services, uid }) {
  const keys = await services.keyValueStorage.getAllKeys();
  return keys.filter((key) => key.includes(`/${uid}/`));
}

/** Synchronizes, and returns the number of rows downloaded. */
export async function countPulledRows(context) {
  let rowCount = 0;
  const unsubscribe = context.sync.status.subscribe(({ progress }) => {
    rowCount = progress?.rowCount ?? rowCount;
  });
  await synchronizeNow(context);
  unsubscribe();
  return rowCount;
}
