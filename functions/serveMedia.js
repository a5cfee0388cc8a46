import { createHash } from "node:crypto";

import { getBusinessReference, getErasureMarkerReference } from "./accountRows.js";
import { assertRule, BusinessRuleError } from "./domain/errors.js";
import { buildMediaUrl, isMediaFileName, MEDIA_REFERENCES, validateImage } from "./domain/media.js";

// A Firestore document holds at most 1 MiB, and a gRPC message 4 MiB by default.
const CHUNK_BYTES = 900_000;
const CHUNKS_PER_COMMIT = 4;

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

/** Runs `callback(transaction, chunks)` on the image's chunks, unless the account is erased. */
function runImageTransaction({ firestore, business, fileName }, callback, options) {
  return firestore.runTransaction(async (transaction) => {
    // The query returns chunks in document id order, which is their index order.
    const [marker, chunks] = await Promise.all([
      transaction.get(getErasureMarkerReference(firestore, business.id)),
      transaction.get(business.collection("media").where("fileName", "==", fileName)),
    ]);
    assertRule(!marker.exists, "accountErased");
    return callback(transaction, chunks.docs);
  }, options);
}

/** A stored image never changes, so a repeated request writes only the chunks that are missing. */
async function putImage(image, body) {
  const { business, fileName } = image;
  const { mimeType } = validateImage(body);
  const digest = createHash("sha256").update(body).digest("hex");
  const chunkCount = Math.ceil(body.length / CHUNK_BYTES);

  function writeNextChunks(transaction, chunks) {
    assertRule(chunks.length === 0 || chunks[0].get("digest") === digest, "mediaNameTaken");
    const endIndex = Math.min(chunkCount, chunks.length + CHUNKS_PER_COMMIT);
    for (let index = chunks.length; index < endIndex; index += 1) {
      const bytes = body.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      const reference = business.collection("media").doc(`${fileName}_${index}`);
      transaction.set(reference, { fileName, mimeType, digest, chunkCount, bytes });
    }
    return endIndex;
  }

  let storedCount = 0;
  while (storedCount < chunkCount) storedCount = await runImageTransaction(image, writeNextChunks);
  return { url: buildMediaUrl(fileName) };
}

async function getImage(image) {
  const readChunks = (_transaction, chunks) => chunks.map((chunk) => chunk.data());
  const chunks = await runImageTransaction(image, readChunks, { readOnly: true });
  assertRule(chunks.length === chunks[0]?.chunkCount, "imageUnavailable");
  return { mimeType: chunks[0].mimeType, bytes: Buffer.concat(chunks.map(({ bytes }) => bytes)) };
}

/** The phone that asks may not have pulled every row that uses the image. */
function removeImage(image) {
  const url = buildMediaUrl(image.fileName);
  const queries = MEDIA_REFERENCES.map(({ table, field }) =>
    image.business.collection(table).where(field, "==", url).select().limit(1),
  );
  return runImageTransaction(image, async (transaction, chunks) => {
    const results = await Promise.all(queries.map((query) => transaction.get(query)));
    const isUnused = results.every(({ empty }) => empty);
    assertRule(isUnused, "imageInUse");
    chunks.forEach((chunk) => transaction.delete(chunk.ref));
    return { url };
  });
}

const OPERATIONS_BY_METHOD = { PUT: putImage, GET: getImage, DELETE: removeImage };

async function runOperation({ auth, firestore }, request) {
  const operation = OPERATIONS_BY_METHOD[request.method];
  assertRule(operation, "methodNotAllowed");
  const business = getBusinessReference(firestore, await authenticateRequest(auth, request));
  const fileName = request.path.split("/").pop();
  assertRule(isMediaFileName(fileName), "invalidMediaName");
  return operation({ firestore, business, fileName }, request.rawBody ?? Buffer.alloc(0));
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
      if (result.bytes) response.type(result.mimeType).end(result.bytes);
      else response.json(result);
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      const { code, values } = error;
      response.status(STATUSES_BY_CODE[code]).json({ code, values });
    }
  };
}
