import { getBusinessReference, getErasureMarkerReference } from "./accountRows.js";
import { assertRule, BusinessRuleError } from "./domain/errors.js";
import { buildMediaUrl, isMediaFileName, MEDIA_REFERENCES, validateImage } from "./domain/media.js";

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900_000;

const INVALID_TOKEN_CODES = ["auth/argument-error", "auth/id-token-expired", "auth/user-not-found"];

const STATUSES_BY_CODE = {
  invalidMediaName: 400,
  signInRequired: 401,
  accountErased: 403,
  imageUnavailable: 404,
  methodNotAllowed: 405,
  imageInUse: 409,
  mediaNameTaken: 409,
  imageTooLarge: 413,
  imageTypeUnsupported: 415,
};

async function authenticateRequest(auth, request) {
  const token = request.get("Authorization")?.match(/^Bearer (.+)$/)?.[1];
  assertRule(token, "signInRequired");
  try {
    return (await auth.verifyIdToken(token)).uid;
  } catch (error) {
    assertRule(!INVALID_TOKEN_CODES.includes(error.code), "signInRequired");
    throw error;
  }
}

function joinChunks(chunks) {
  return Buffer.concat(chunks.map((chunk) => chunk.get("bytes")));
}

/** A stored image never changes, so a repeated request writes nothing. */
function putImage({ transaction, business, fileName, chunks, body }) {
  validateImage(body);
  if (chunks.length > 0) {
    assertRule(joinChunks(chunks).equals(body), "mediaNameTaken");
  } else {
    for (let index = 0; index * CHUNK_BYTES < body.length; index += 1) {
      transaction.set(business.collection("media").doc(`${fileName}_${index}`), {
        fileName,
        bytes: body.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
      });
    }
  }
  return { url: buildMediaUrl(fileName) };
}

function getImage({ chunks }) {
  assertRule(chunks.length > 0, "imageUnavailable");
  return joinChunks(chunks);
}

/** The phone that asks may not have pulled every row that uses the image. */
async function removeImage({ transaction, business, fileName, chunks }) {
  const url = buildMediaUrl(fileName);
  const references = await Promise.all(
    MEDIA_REFERENCES.map(({ table, field }) =>
      transaction.get(business.collection(table).where(field, "==", url).select().limit(1)),
    ),
  );
  assertRule(
    references.every(({ empty }) => empty),
    "imageInUse",
  );
  chunks.forEach((chunk) => transaction.delete(chunk.ref));
  return { url };
}

const OPERATIONS_BY_METHOD = { PUT: putImage, GET: getImage, DELETE: removeImage };

async function runOperation({ auth, firestore }, request) {
  const operation = OPERATIONS_BY_METHOD[request.method];
  assertRule(operation, "methodNotAllowed");
  const uid = await authenticateRequest(auth, request);
  const fileName = request.path.split("/").pop();
  assertRule(isMediaFileName(fileName), "invalidMediaName");
  const business = getBusinessReference(firestore, uid);
  const body = request.rawBody ?? Buffer.alloc(0);

  return firestore.runTransaction(
    async (transaction) => {
      // The query returns chunks in document id order, which is their index order.
      const [marker, { docs: chunks }] = await Promise.all([
        transaction.get(getErasureMarkerReference(firestore, uid)),
        transaction.get(business.collection("media").where("fileName", "==", fileName)),
      ]);
      assertRule(!marker.exists, "accountErased");
      return operation({ transaction, business, fileName, chunks, body });
    },
    { readOnly: request.method === "GET" },
  );
}

/**
 * Returns the handler of PUT, GET and DELETE on `/{fileName}`, within the account of the bearer
 * token. A refusal is a JSON `{ code, values }`.
 */
export function createServeMediaHandler(dependencies) {
  return async (request, response) => {
    response.set({
      Allow: Object.keys(OPERATIONS_BY_METHOD).join(", "),
      "Cache-Control": "no-store",
      "X-Content-Type-Options": "nosniff",
    });
    try {
      const result = await runOperation(dependencies, request);
      if (Buffer.isBuffer(result)) response.type(validateImage(result).mimeType).end(result);
      else response.json(result);
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      const { code, values } = error;
      response.status(STATUSES_BY_CODE[code]).json({ code, values });
    }
  };
}
