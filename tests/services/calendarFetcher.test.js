import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { calendarFetcher } from "../../services/calendarFetcher.js";

async function fetchFromServer(respond) {
  const server = createServer((_request, response) => respond(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  try {
    return await calendarFetcher.fetchText(`http://127.0.0.1:${server.address().port}/`);
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

test("decodes a character that is split between two chunks", async () => {
  const bytes = Buffer.from("été");
  const text = await fetchFromServer((response) =>
    response.write(bytes.subarray(0, 1), () => response.end(bytes.subarray(1))),
  );
  assert.equal(text, "été");
});

test("reports the status of a refused request", async () => {
  await assert.rejects(
    fetchFromServer((response) => response.writeHead(403).end()),
    {
      code: "calendarHttpError",
      values: { status: 403 },
    },
  );
});

test("stops an endless download at 10 MB", async () => {
  await assert.rejects(
    fetchFromServer((response) => response.write(Buffer.alloc(10_000_001))),
    { code: "calendarTooLarge" },
  );
});

test("reports a dropped connection", async () => {
  await assert.rejects(
    fetchFromServer((response) => response.destroy()),
    { code: "calendarUnreachable" },
  );
});
