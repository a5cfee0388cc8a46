import { ServiceError } from "./errors.js";

const DEFAULT_TIMEOUT_MS = 20_000;

/** Settles like `promise`, or rejects with the code "timeout" after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs = DEFAULT_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const detail = `no response within ${timeoutMs} ms`;
    timer = setTimeout(() => reject(new ServiceError("timeout", { detail })), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
