import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, before, describe, test } from "node:test";

import { strFromU8, unzipSync } from "fflate";

import { createChromiumPrinter, launchChromium } from "../../../dev/chromium.js";
import { setSopImageCaption } from "../../../lib/sops/imageCommands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../../support/accounts.js";
import { readDocx } from "../../support/docx.js";
import { BLUE_IMAGE, createJpegBytes, RED_IMAGE } from "../../support/images.js";
import { extractPageTexts } from "../../support/pdf.js";
import { buildStep, createSop, exportSop } from "../../support/sops.js";

const SPECIAL_TEXT = `<b>Relevé</b> & cœur "A"`;
const SPECIAL_HTML = `<p>&lt;b&gt;Relevé&lt;/b&gt; &amp; cœur "A"</p>`;

/** Returns an SOP whose title, step title, step text and caption are `SPECIAL_TEXT`. */
async function createSpecialSop(context) {
  const steps = [buildStep(SPECIAL_TEXT, SPECIAL_HTML)];
  const sop = await createSop(context, { title: SPECIAL_TEXT, steps, images: [RED_IMAGE] });
  await setSopImageCaption(context, { imageId: sop.images[0].id, caption: SPECIAL_TEXT });
  return sop;
}

describe("DOCX", () => {
  async function exportDocx(fields) {
    const context = await createTestAccount();
    return exportSop(context, await createSop(context, fields), "docx");
  }

  const readDocumentXml = (bytes) => strFromU8(unzipSync(bytes)["word/document.xml"]);

  test("has real headings, lists and character formats, and no blank step", async () => {
    const html = "<p><b>A</b><i>B</i><u>C</u></p><ul><li>D</li></ul><ol><li>E</li><li>F</li></ol>";
    const bytes = await exportDocx({ steps: [buildStep(""), buildStep("Poser", html)] });

    assert.equal(
      (await readDocx(bytes)).html,
      "<p>Relevé</p><p>Camille Martin · Mise à jour le 8 janv. 2027</p><h1>1. Poser</h1>" +
        "<p><strong>A</strong><em>B</em><u>C</u></p><ul><li>D</li></ul><ol><li>E</li><li>F</li></ol>",
    );
  });

  test("numbers each list separately", async () => {
    const steps = ["A", "B"].map((title) => buildStep(title, "<ol><li>1</li><li>2</li></ol>"));
    const listIds = readDocumentXml(await exportDocx({ steps })).match(/<w:numId [^>]+>/g);

    assert.equal(new Set(listIds).size, 2);
  });

  test("keeps markup as text in every field", async () => {
    const context = await createTestAccount();
    const { html } = await readDocx(
      await exportSop(context, await createSpecialSop(context), "docx"),
    );

    assert.equal(html.match(/&lt;b&gt;Relevé&lt;\/b&gt; &amp; cœur "A"/g).length, 4);
  });

  test("keeps emoji and replaces the characters that XML forbids", async () => {
    const bytes = await exportDocx({ steps: [buildStep("", "<p>📐a\u000bb\ud83dc</p>")] });

    assert.match((await readDocx(bytes)).html, /<h1>Étape 1<\/h1><p>📐a b\ufffdc<\/p>/);
  });

  test("holds 50 images unchanged and in order", async () => {
    const files = Array.from({ length: 50 }, () => createJpegBytes(100));
    const images = files.map((bytes) => ({ bytes, width: 40, height: 30 }));

    assert.deepEqual((await readDocx(await exportDocx({ images }))).images, files);
  });

  test("scales portrait and panoramic photos to the page, with their aspect ratio", async () => {
    const images = [
      { ...RED_IMAGE, width: 1200, height: 1600 },
      { ...RED_IMAGE, width: 1600, height: 400 },
    ];
    const extents = readDocumentXml(await exportDocx({ images })).matchAll(
      /<wp:extent cx="(\d+)" cy="(\d+)"/g,
    );
    const emusPerPixel = 9525;

    assert.deepEqual(
      [...extents].map(([, width, height]) => `${width / emusPerPixel}x${height / emusPerPixel}`),
      ["285x380", "600x150"],
    );
  });
});

describe("PDF", () => {
  let browser;
  let context;

  const readText = (pdfBytes) => extractPageTexts(pdfBytes).join(" ");

  before(async () => {
    browser = await launchChromium();
    context = await createTestAccount({ printer: createChromiumPrinter(browser) });
  });

  after(() => browser.close());

  test("keeps markup as text in every field", async () => {
    const text = readText(await exportSop(context, await createSpecialSop(context), "pdf"));

    assert.equal(text.split(SPECIAL_TEXT).length - 1, 4);
  });

  test("prints each line of a step longer than a page once", async () => {
    const lines = Array.from({ length: 120 }, (_, index) => `Point${index}`);
    const steps = [buildStep("", lines.map((line) => `<p>${line}</p>`).join(""))];
    const text = readText(await exportSop(context, await createSop(context, { steps }), "pdf"));

    assert.deepEqual(text.match(/Point\d+/g), lines);
  });

  test("numbers the figures and the pages of a long gallery continuously", async () => {
    const images = Array(7).fill({ ...RED_IMAGE, width: 1600, height: 1200 });
    const pdfBytes = await exportSop(context, await createSop(context, { images }), "pdf");

    assert.deepEqual(
      extractPageTexts(pdfBytes).map((text) => text.trim()),
      [
        "Relevé Camille Martin · Mise à jour le 8 janv. 2027 1/5",
        "Illustrations Figure 1 Figure 2 2/5",
        "Figure 3 Figure 4 3/5",
        "Figure 5 Figure 6 4/5",
        "Figure 7 5/5",
      ],
    );
  });

  test("keeps each print job of 50 photos within the limit of Android's web view", async () => {
    const phone = await createTestAccount();
    const images = Array(50).fill({ bytes: createJpegBytes(500_000), width: 1600, height: 1200 });
    await exportSop(phone, await createSop(phone, { images }), "pdf");
    const lengths = phone.services.printer.printedPages.map((html) => html.length);

    assert.ok((Math.max(...lengths) * 4) / 3 < 20 * 2 ** 20);
  });

  test("prints the images in order", async () => {
    const sop = await createSop(context, { images: [BLUE_IMAGE, RED_IMAGE] });
    const input = await exportSop(context, sop, "pdf");
    const listing = execFileSync("pdfimages", ["-list", "-"], { input, encoding: "utf8" });

    assert.match(listing, /image +30 +40 .*\n.*image +40 +30 /);
  });
});

for (const format of ["pdf", "docx"]) {
  test(`a ${format} export names the image that is not on the phone`, async () => {
    const context = await createTestAccount();
    const sop = await createSop(context, { images: [RED_IMAGE] });
    await synchronizeAll(context);
    const secondPhone = await openSecondPhone(context);
    secondPhone.services.network.setOnline(false);

    await assert.rejects(exportSop(secondPhone, sop, format), {
      code: "sopImageUnavailable",
      values: { number: 1 },
    });
  });
}

test("an export reports its progress after each image", async () => {
  const context = await createTestAccount();
  const sop = await createSop(context, { images: [RED_IMAGE, BLUE_IMAGE] });
  const fractions = [];
  await exportSop(context, sop, "docx", (fraction) => fractions.push(fraction));

  assert.deepEqual(fractions, [0.4, 0.8]);
});
