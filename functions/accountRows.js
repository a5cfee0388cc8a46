import { FieldValue } from "firebase-admin/firestore";

// Firestore's limit for one `array-contains-any` filter.
const MAX_FILTER_VALUE_COUNT = 30;

export function getBusinessReference(firestore, uid) {
  return firestore.collection("businesses").doc(uid);
}

export function getErasureMarkerReference(firestore, uid) {
  return firestore.collection("erasedAccounts").doc(uid);
}

/** Returns the row that `snapshot` holds, as the phone stores it, or null. */
export function readRow(snapshot) {
  if (!snapshot.exists) return null;
  const { syncedAt, ...row } = snapshot.data();
  return row;
}

/** Adds the server timestamp that makes phones pull `fields`. */
export function addSyncedAt(fields) {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

/** Returns the domain's `reader` over the rows of `businessReference`, inside `transaction`. */
export function createTransactionReader(transaction, businessReference) {
  return {
    getBusiness: async () => readRow(await transaction.get(businessReference)),
    getRow: async (table, id) =>
      readRow(await transaction.get(businessReference.collection(table).doc(id))),
    async findRows(table, field, value) {
      const query = businessReference.collection(table).where(field, "==", value);
      return (await transaction.get(query)).docs.map(readRow);
    },
    async findRowsContaining(table, field, values) {
      const collection = businessReference.collection(table);
      const reads = [];
      for (let index = 0; index < values.length; index += MAX_FILTER_VALUE_COUNT) {
        const chunk = values.slice(index, index + MAX_FILTER_VALUE_COUNT);
        reads.push(transaction.get(collection.where(field, "array-contains-any", chunk)));
      }
      const rows = (await Promise.all(reads)).flatMap(({ docs }) => docs.map(readRow));
      return [...new Map(rows.map((row) => [row.id, row])).values()];
    },
  };
}
