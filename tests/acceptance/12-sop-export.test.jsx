import { waitFor } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { readDocx } from "../support/docx.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { BLUE_IMAGE, RED_IMAGE } from "../support/images.js";
import { fillFields, findControl, launchApp, tapControl } from "../support/screens.jsx";

/** Writes an SOP with a red and a blue image through the screens, and returns the services. */
async function writeSop() {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  await launchApp(context);
  await tapControl("SOPs");
  await tapControl("New SOP");
  await fillFields({
    Title: "Relevé de terrain",
    "Title of step 1": "Poser les cibles",
    "Text of step 1": "Précision < 3 cm & ciel dégagé 📐",
  });
  context.services.imagePicker.selectImages([RED_IMAGE, BLUE_IMAGE]);
  await tapControl("Photo library");
  await findControl("View image 2");
  await tapControl("Done");
  return context.services;
}

async function exportDocx({ sharing }) {
  await tapControl("Export as DOCX");
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const [{ fileName, content }] = sharing.sharedFiles;
  return { fileName, ...(await readDocx(content)) };
}

test("the DOCX of an SOP opens with its text and both images in order", async () => {
  const { fileName, html, images } = await exportDocx(await writeSop());

  expect(fileName).toBe("Relevé de terrain.docx");
  expect(html).toContain(
    "<h1>1. Poser les cibles</h1><p>Précision &lt; 3 cm &amp; ciel dégagé 📐</p>",
  );
  expect(images).toEqual([RED_IMAGE.bytes, BLUE_IMAGE.bytes]);
});

test("the DOCX follows a reorder made offline", async () => {
  const services = await writeSop();
  services.network.setOnline(false);
  await tapControl("Arrange");
  await tapControl("Move up: Image 2");
  await tapControl("Back");

  expect((await exportDocx(services)).images).toEqual([BLUE_IMAGE.bytes, RED_IMAGE.bytes]);
});
