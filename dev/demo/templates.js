import { DEFAULT_TEMPLATE } from "../../functions/domain/snapshot.js";
import { ACCENT_PRESETS } from "../../lib/templates/schemas.js";
import { DEMO_IMAGES } from "./images.js";

export function addTemplates({ addRow, rowsByTable }) {
  const addTemplate = (fields) => addRow("templates", { ...DEFAULT_TEMPLATE, ...fields });
  rowsByTable.business[0].defaultTemplateId = addTemplate({ name: "Méridienne" }).id;
  addTemplate({ name: "Marchés publics", layout: "compact", accentHex: ACCENT_PRESETS.slate });
  addTemplate({
    name: "Études",
    layout: "detailed",
    accentHex: ACCENT_PRESETS.terracotta,
    footerText: "Les données restent la propriété de Méridienne jusqu’au paiement complet.",
    logoUrl: DEMO_IMAGES.contours.url,
  });
}
