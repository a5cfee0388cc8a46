import { addCalendarDays } from "../../functions/domain/dates.js";
import { parseEditorHtml } from "../../lib/sops/editorHtml.js";
import { DEMO_IMAGES } from "./images.js";

const JOBS_PER_SOP = 9;

const SITES = ["Vienne", "Givors", "Anse", "Miribel", "Tarare", "Crémieu", "Trévoux"];

/** Each step is a title and the editor's HTML; each image is a demo image and its caption. */
export const DEMO_SOPS = [
  {
    title: "Relevé photogrammétrique par drone",
    steps: {
      "Préparer le vol": `<p>Vérifier <b>la veille</b> les restrictions de la zone, puis emporter :</p>
        <ul><li>trois batteries chargées</li><li>huit cibles et leurs piquets</li>
        <li>le récepteur GNSS et sa canne</li></ul>`,
      "Poser les cibles": `<ol><li>Répartir les cibles en bordure et au centre de l’emprise.</li>
        <li>Mesurer chaque centre en <i>Lambert-93</i>, avec une précision &lt; 3 cm.</li>
        <li>Photographier la cible et noter son numéro.</li></ol>`,
      "Voler et contrôler": `<p><u>Ne pas décoller</u> si le vent dépasse <b>30 km/h</b>.</p>
        <ol><li>Voler à 80 m, avec 80 % de recouvrement.</li>
        <li>Contrôler la netteté des clichés avant de quitter le site.</li></ol>`,
    },
    images: [
      { image: DEMO_IMAGES.parcels, caption: "Emprise du relevé" },
      { image: DEMO_IMAGES.target, caption: "Cible posée à plat" },
    ],
  },
  {
    title: "Contrôle d’une carte avant livraison",
    steps: {
      "Vérifier les données": `<ul><li>Aucune géométrie invalide ni doublon</li>
        <li>Attributs conformes au <b>cahier des charges</b></li></ul>`,
      "Relire la mise en page": "<p>Titre, légende, échelle, nord, sources et date.</p>",
      Livrer:
        "<p>Envoyer le PDF et le <i>GeoPackage</i>, puis demander un accusé de réception.</p>",
    },
    images: [
      { image: DEMO_IMAGES.contours, caption: "Courbes de niveau lissées" },
      { image: DEMO_IMAGES.parcels, caption: "Parcellaire sans recouvrement" },
      { image: DEMO_IMAGES.target, caption: "" },
    ],
  },
  {
    title: "Archivage d’une mission",
    steps: {
      "Trier le dossier": "<p>Ne garder que les sources, les livrables et les échanges signés.</p>",
      Sauvegarder: "<p>Copier le dossier sur <b>deux supports</b>, dont un hors du bureau.</p>",
    },
    images: [],
  },
];

export function buildDemoBody(steps, createId) {
  const buildStep = ([title, html]) => ({ id: createId(), title, blocks: parseEditorHtml(html) });
  return { steps: Object.entries(steps).map(buildStep) };
}

export function addSops({ addRow, createId, pickItem, today, dayCount, jobCount }) {
  const sopCount = Math.floor(jobCount / JOBS_PER_SOP);
  for (let index = 0; index < sopCount; index += 1) {
    const { title, steps, images } = DEMO_SOPS[index % DEMO_SOPS.length];
    const date = addCalendarDays(today, -2 - Math.floor((index * dayCount) / sopCount));
    const sop = addRow("sops", {
      title: index < DEMO_SOPS.length ? title : `${title} (${pickItem(SITES)})`,
      body: buildDemoBody(steps, createId),
      updatedAt: `${date}T15:00:00.000Z`,
    });
    images.forEach(({ image: { url, width, height }, caption }, position) =>
      addRow("sopImages", { sopId: sop.id, position, url, caption, width, height }),
    );
  }
}
