import { getYear } from "../../functions/domain/dates.js";
import { EMPTY_CONTACT } from "../../lib/contacts/schemas.js";
import { normalizeText } from "../../lib/search.js";

const FIRST_NAMES = [
  "Hélène",
  "Karim",
  "Sophie",
  "Mathieu",
  "Inès",
  "Loïc",
  "Claire",
  "Yanis",
  "Agnès",
  "Théo",
  "Maëlle",
];
const LAST_NAMES = [
  "Roussel",
  "Benali",
  "Lefèvre",
  "Garnier",
  "Da Silva",
  "Perrin",
  "Nguyen",
  "Chevalier",
  "Morel",
  "Fabre",
  "Diallo",
  "Besson",
  "Lacroix",
];
const STREETS = [
  "rue de la République",
  "avenue Jean-Jaurès",
  "place du Marché",
  "chemin des Vignes",
  "quai des Tanneurs",
];
const TOWNS = [
  ["38000", "Grenoble"],
  ["69003", "Lyon"],
  ["73000", "Chambéry"],
  ["74000", "Annecy"],
  ["26000", "Valence"],
];
const PLACE_NAMES = [
  "Valbrune",
  "Montclair",
  "Sérane",
  "Belrive",
  "Hautefage",
  "Combelle",
  "Vaulnay",
];
const ORGANIZATION_TYPES = [
  ["Atelier", "business"],
  ["Commune de", "publicBody"],
  ["Bureau d’études", "business"],
  ["Énergies", "business"],
  [null, "consumer"],
  ["Syndicat des eaux de", "publicBody"],
  ["Domaine de", "business"],
  ["Foncière", "business"],
];

export function addBusiness({ addRow, uid, startDate }) {
  addRow("business", {
    id: uid,
    ownerId: uid,
    createdAt: `${startDate}T08:00:00.000Z`,
    legalName: "Camille Martin",
    tradeName: "Méridienne Cartographie",
    legalForm: "EI",
    shareCapitalCents: null,
    companyId: "73282932000074",
    isCompanyIdPending: false,
    address: { street: "12 rue des Remparts", postcode: "69002", city: "Lyon", country: "FR" },
    email: "camille@meridienne.example",
    phone: "06 39 98 12 34",
    iban: "FR7630006000011234567890189",
    bic: "AGRIFRPP",
    vatExempt: true,
    vatNumber: "",
    activityType: "liberal",
    contributionRates: [{ startMonth: startDate.slice(0, 7), rate: 25.6 }],
    declarationFrequency: "monthly",
    startDate: `${getYear(startDate) - 2}-09-01`,
    quotePrefix: "D",
    invoicePrefix: "F",
    paymentTermsDays: 30,
    previousNumbers: { year: getYear(startDate), quote: 0, invoice: 0 },
    timeZone: "Europe/Paris",
  });
}

export function addContacts({ addRow, jobCount, startDate, getInteger, pickItem }) {
  for (let index = 0; index < (jobCount * 2) / 3; index += 1) {
    const pickCyclically = (items) => items[index % items.length];
    const name = `${pickCyclically(FIRST_NAMES)} ${pickCyclically(LAST_NAMES)}`;
    const [organizationType, category] = pickCyclically(ORGANIZATION_TYPES);
    const [postcode, city] = pickItem(TOWNS);
    addRow("contacts", {
      ...EMPTY_CONTACT,
      kind: index % 6 === 3 ? "prospect" : "client",
      category,
      name,
      company: organizationType ? `${organizationType} ${pickCyclically(PLACE_NAMES)}` : "",
      companyId: organizationType ? "35600000049837" : "",
      email: `${normalizeText(name).replace(/ /g, ".")}@example.com`,
      phone: `06 39 98 ${getInteger(10, 99)} ${getInteger(10, 99)}`,
      address: {
        street: `${getInteger(1, 80)} ${pickItem(STREETS)}`,
        postcode,
        city,
        country: "FR",
      },
      createdAt: `${startDate}T08:00:00.000Z`,
      deletedAt: null,
    });
  }
}
