import { randomUUID } from "node:crypto";

import { setSopImageCaption } from "../../../lib/sops/imageCommands.js";
import { createTestAccount } from "../../../tests/support/accounts.js";
import { createSop, exportSop } from "../../../tests/support/sops.js";
import { drawDemoImage } from "../../demo/images.js";
import { buildDemoBody, DEMO_SOPS } from "../../demo/sops.js";

export async function buildSamples({ printer }) {
  const context = await createTestAccount({ printer });
  const [{ title, steps, images }] = DEMO_SOPS;
  const sop = await createSop(context, {
    title,
    ...buildDemoBody(steps, randomUUID),
    images: images.map(({ image }) => drawDemoImage(image)),
  });
  for (const [index, { caption }] of images.entries()) {
    await setSopImageCaption(context, { imageId: sop.images[index].id, caption });
  }
  return {
    "sop.docx": await exportSop(context, sop, "docx"),
    "sop.pdf": await exportSop(context, sop, "pdf"),
  };
}
