import { act, waitFor } from "@testing-library/react-native";
import { unzipSync } from "fflate";

import { ServiceError } from "../../lib/errors.js";
import { createTestAccount } from "../support/accounts.js";
import { createSentInvoice } from "../support/billing.js";
import { expectText, findControl, launchApp, tapControl } from "../support/screens.jsx";

/** Opens the export screen, offline, on an account with one invoice. Returns the services. */
async function openExportScreen() {
  const context = await createTestAccount();
  await createSentInvoice(context);
  context.services.network.setOnline(false);
  await launchApp(context);
  await tapControl("Settings");
  await tapControl("Export my data");
  return context.services;
}

/** Suspends `printer` until the returned function is called. */
function suspendPrinter(printer) {
  const { printToPdf } = printer;
  let resumePrinter;
  const resumption = new Promise((resolve) => {
    resumePrinter = resolve;
  });
  printer.printToPdf = (html) => resumption.then(() => printToPdf(html));
  return () => act(async () => resumePrinter());
}

test("creates the ZIP offline, and shares it only after a tap", async () => {
  const { sharing } = await openExportScreen();

  await tapControl("Create the export");
  await expectText(/Your export is ready/);
  expect(sharing.sharedFiles).toEqual([]);
  await tapControl("Save or share");

  const [{ content, ...sharedFile }] = sharing.sharedFiles;
  expect(sharedFile).toEqual({ fileName: "Alidade-2027-01-08.zip", mimeType: "application/zip" });
  expect(Object.keys(unzipSync(content))).toContain(
    "factures/2027/F-2027-0001 Atelier Berthaud.pdf",
  );
});

test("shows progress and keeps the screen on until the export is cancelled", async () => {
  const { printer, keepAwake } = await openExportScreen();
  const resumePrinter = suspendPrinter(printer);

  await tapControl("Create the export");
  await expectText(/^\d+ of \d+ files$/);
  expect(keepAwake.isActive()).toBe(true);
  await tapControl("Cancel the export");
  await resumePrinter();

  await expectText("Export cancelled.");
  await findControl("Create the export");
  expect(keepAwake.isActive()).toBe(false);
});

test("leaving asks first, then deletes the unfinished file", async () => {
  const { printer, fileSystem } = await openExportScreen();
  const resumePrinter = suspendPrinter(printer);
  await tapControl("Create the export");
  await expectText(/^\d+ of \d+ files$/);

  await tapControl("Back");
  await tapControl("Stop and leave");
  await resumePrinter();

  await waitFor(() => expect(fileSystem.contentsByUri.size).toBe(0));
});

test("names a missing file, and exports it on a second attempt", async () => {
  const { printer } = await openExportScreen();
  jest.spyOn(printer, "printToPdf").mockRejectedValueOnce(new Error("The web view crashed"));

  await tapControl("Create the export");
  await expectText("1 file is missing from this export.");
  await expectText("F-2027-0001 Atelier Berthaud.pdf");
  await tapControl("Export again");

  await expectText(/Your export is ready/);
});

test("reports a full disk", async () => {
  const { fileSystem } = await openExportScreen();
  jest.spyOn(fileSystem, "openExportFile").mockRejectedValue(new ServiceError("fileWriteFailed"));

  await tapControl("Create the export");

  await expectText(/Free some space/);
});
