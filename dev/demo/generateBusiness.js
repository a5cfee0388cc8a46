import { addBilling } from "./billing.js";
import { addDeclarations } from "./declarations.js";
import { addEvents } from "./events.js";
import { createGenerator } from "./generator.js";
import { addBusiness, addContacts } from "./parties.js";
import { addSops } from "./sops.js";
import { addTemplates } from "./templates.js";
import { addWork } from "./work.js";

/** "demo" is a believable year. "usual" has about 5,000 rows and "large" about 50,000. */
const BUSINESS_SIZES = {
  demo: { dayCount: 365, jobCount: 30 },
  usual: { dayCount: 365, jobCount: 300 },
  large: { dayCount: 3650, jobCount: 3000 },
};

const FEATURE_GENERATORS = [
  addContacts,
  addBilling,
  addTemplates,
  addDeclarations,
  addWork,
  addEvents,
  addSops,
];

/** Returns the rows of a cartographer's business by table. Size "empty" has only the Business. */
export function generateBusiness({ uid, today, size, seed = 1 }) {
  const generator = createGenerator({ uid, today, seed, dayCount: 0, ...BUSINESS_SIZES[size] });
  addBusiness(generator);
  if (size !== "empty") FEATURE_GENERATORS.forEach((addRows) => addRows(generator));
  return generator.rowsByTable;
}
