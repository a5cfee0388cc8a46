const EXPORT_LIBRARIES = [
  "@cantoo/pdf-lib",
  "docx",
  "fast-xml-builder",
  "fflate",
  "ical.js",
  "papaparse",
  "sepa-payment-qr-code",
  "uqr",
];

test("evaluates no export library on the way to the Cockpit", async () => {
  // The fake image picker compresses its PNG files with fflate, which is not the app's doing.
  await import("../../dev/demo/png.js");
  const evaluatedLibraries = [];
  for (const name of EXPORT_LIBRARIES) {
    jest.doMock(name, () => {
      evaluatedLibraries.push(name);
      return jest.requireActual(name);
    });
  }
  const { createTestAccount } = await import("../support/accounts.js");
  const { createSentInvoice } = await import("../support/billing.js");
  const { launchApp } = await import("../support/screens.jsx");
  const context = await createTestAccount();
  await createSentInvoice(context);

  await launchApp(context);

  expect(evaluatedLibraries).toEqual([]);
});
