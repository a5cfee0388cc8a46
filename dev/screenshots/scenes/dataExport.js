import { PDFDocument } from "@cantoo/pdf-lib";

async function openExport({ t, tapControl }) {
  await tapControl(t("cockpit.settings"));
  await tapControl(t("settings.rows.DataExport.title"));
}

/** Exports with a printer of blank pages, which hangs at `hangIndex` and fails at `failureIndex`. */
async function startExport(driver, { hangIndex, failureIndex } = {}) {
  const pdfBytes = [...(await (await PDFDocument.create()).save())];
  await driver.page.evaluate(
    (options) => {
      window.printIndex = 0;
      window.printToPdf = async () => {
        if (window.printIndex === options.hangIndex) await new Promise(() => {});
        window.printIndex += 1;
        if (window.printIndex === options.failureIndex) throw new Error("Simulated print failure");
        return options.pdfBytes;
      };
    },
    { pdfBytes, hangIndex, failureIndex },
  );
  await openExport(driver);
  await driver.tapControl(driver.t("dataExport.start"));
}

async function finishExport(driver, printerOptions) {
  await startExport(driver, printerOptions);
  await driver.page.getByText(driver.t("dataExport.share")).waitFor();
}

export const scenes = [
  { name: "DataExport", account: "empty", open: openExport },
  { name: "DataExport", account: "filled", open: openExport },
  {
    name: "DataExport-running",
    account: "filled",
    async open(driver) {
      const hangIndex = 20;
      await startExport(driver, { hangIndex });
      await driver.page.waitForFunction((index) => window.printIndex === index, hangIndex);
    },
  },
  { name: "DataExport-ready", account: "filled", open: (driver) => finishExport(driver) },
  {
    name: "DataExport-incomplete",
    account: "filled",
    open: (driver) => finishExport(driver, { failureIndex: 3 }),
  },
];
