import { randomUUID } from "node:crypto";

import { inMemoryPersistence } from "firebase/auth";

import { DEFAULT_TIME_ZONE, getCalendarDate } from "../../functions/domain/dates.js";
import { chunkItems } from "../../lib/collections.js";
import { createFirebaseServices } from "../../services/firebase/firebaseServices.js";
import { createEmulatorClients } from "../emulators.js";
import { DEMO_LOGIN, EMPTY_LOGIN, NEW_LOGIN } from "../logins.js";
import { generateBusiness } from "./generateBusiness.js";

const WRITES_PER_BATCH = 400;

/** Returns remote services that bypass the emulator's security rules. */
export function createAdminServices(host) {
  return createFirebaseServices(
    createEmulatorClients({
      host,
      isAdmin: true,
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    }),
  );
}

export async function uploadRows(remoteDatabase, uid, rowsByTable) {
  const writes = Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, row })),
  );
  for (const batch of chunkItems(writes, WRITES_PER_BATCH))
    await remoteDatabase.writeRows(uid, batch);
}

async function seedAccount({ auth, remoteDatabase }, login, size) {
  let uid;
  try {
    uid = await auth.signUp(login);
  } catch (error) {
    if (error.code === "emailInUse") return;
    throw error;
  }
  if (!size) return;
  const today = getCalendarDate(new Date(), DEFAULT_TIME_ZONE);
  await uploadRows(remoteDatabase, uid, generateBusiness({ uid, today, size }));
}

/** Creates the test accounts that the emulators do not have yet. Existing ones keep their data. */
export async function seedEmulators(host) {
  const services = createAdminServices(host);
  await seedAccount(services, DEMO_LOGIN, "demo");
  await seedAccount(services, EMPTY_LOGIN, "empty");
  await seedAccount(services, NEW_LOGIN);
}
