import assert from "node:assert/strict";
import { test } from "node:test";

import { ServiceError } from "../../../lib/errors.js";
import { createTestAccount } from "../../support/accounts.js";
import { createExampleFinalInvoice } from "../../support/billing.js";
import { runExport } from "../../support/dataExport.js";

async function createAccountWithThreeDocuments() {
  const context = await createTestAccount();
  await createExampleFinalInvoice(context);
  return context;
}

/** Makes the export file refuse anything beyond `maxByteCount`. */
function limitFileSize(fileSystem, maxByteCount) {
  const { openExportFile } = fileSystem;
  let byteCount = 0;
  fileSystem.openExportFile = async (fileName) => ({
    ...(await openExportFile(fileName)),
    append(bytes) {
      byteCount += bytes.length;
      if (byteCount > maxByteCount) throw new ServiceError("fileWriteFailed");
    },
  });
}

test("reports progress after each file", async () => {
  const reports = [];

  await runExport(await createAccountWithThreeDocuments(), {
    onProgress: (progress) => reports.push(progress),
  });

  const fileCount = reports.length - 1;
  assert.ok(fileCount > 3);
  assert.deepEqual(
    reports,
    reports.map((_, doneCount) => ({ doneCount, fileCount })),
  );
});

test("writes each PDF to the file before it prints the next", async () => {
  const context = await createAccountWithThreeDocuments();
  const writtenPdfCounts = [];

  await runExport(context, {
    onProgress() {
      const [chunks] = context.services.fileSystem.contentsByUri.values();
      writtenPdfCounts.push(Buffer.concat(chunks).toString().split("%PDF-").length - 1);
    },
  });

  assert.deepEqual(writtenPdfCounts.slice(-4), [0, 1, 2, 3]);
});

test("cancelling stops printing and leaves no file", async () => {
  const context = await createAccountWithThreeDocuments();
  const { printer, fileSystem } = context.services;
  const controller = new AbortController();
  const onProgress = () => printer.printedPages.length > 0 && controller.abort();

  await assert.rejects(runExport(context, { signal: controller.signal, onProgress }), {
    code: "exportCancelled",
  });

  assert.equal(printer.printedPages.length, 1);
  assert.equal(fileSystem.contentsByUri.size, 0);
});

test("yields to the event loop during slow work, so that a tap can cancel", async () => {
  const context = await createTestAccount();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await assert.rejects(
    runExport(context, {
      signal: controller.signal,
      onProgress: () => context.services.clock.advance(100),
    }),
    { code: "exportCancelled" },
  );
});

test("a full disk fails the export at any point, and leaves no file", async () => {
  const { byteCount } = await runExport(await createAccountWithThreeDocuments());

  for (const fraction of [0, 0.1, 0.5, 0.95]) {
    const context = await createAccountWithThreeDocuments();
    limitFileSize(context.services.fileSystem, byteCount * fraction);

    await assert.rejects(runExport(context), { code: "fileWriteFailed" });
    assert.equal(context.services.fileSystem.contentsByUri.size, 0);
  }
});

test("replaces the archive of an earlier day", async () => {
  const context = await createTestAccount();
  await runExport(context);
  context.services.clock.setNow("2027-01-09T23:30:00.000Z");

  await runExport(context);

  assert.deepEqual(
    [...context.services.fileSystem.contentsByUri.keys()],
    ["file:///exports/Alidade-2027-01-10.zip"],
  );
});
