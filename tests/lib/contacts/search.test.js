import assert from "node:assert/strict";
import { test } from "node:test";

import { buildCallUrl, buildEmailUrl } from "../../../lib/contacts/contactUrls.js";
import { EMPTY_CONTACT } from "../../../lib/contacts/schemas.js";
import { searchContacts } from "../../../lib/contacts/selectors.js";

const CONTACTS = [
  { name: "Hélène", phone: "06 12 34 56 78" },
  { name: "Karim", company: "Cœur d’Isère", phone: "+33 (0)7 65 43 21 00", kind: "prospect" },
  { name: "Loïc", email: "L.Perrin@example.com", phone: "04.76.12.06.34 / 06 99 88 77 66" },
].map((fields) => ({ ...EMPTY_CONTACT, ...fields }));

function searchNames(query, kind) {
  return searchContacts(CONTACTS, query, kind).map(({ name }) => name);
}

const QUERIES_BY_NAME = {
  Hélène: [
    "helene",
    "HÉLÈNE ",
    "He\u0301le\u0300ne",
    "0612345678",
    "06 12 34",
    "06.12.34.56.78",
    "+33 6 12",
    "0033 6 12 34 56 78",
    "+33 06 12",
    "\u202d+33\u00a06\u00a012\u202c",
  ],
  Karim: ["coeur d'isere", "isere karim", "07 65 43 21 00", "21 00"],
  Loïc: ["l.perrin@", "0476120634", "+33699887766"],
};

for (const [name, queries] of Object.entries(QUERIES_BY_NAME)) {
  for (const query of queries) {
    test(`${JSON.stringify(query)} finds ${name} only`, () => {
      assert.deepEqual(searchNames(query), [name]);
    });
  }
}

test("filters by kind", () => {
  assert.deepEqual(searchNames("", "prospect"), ["Karim"]);
});

test("dials the first number of the field, without its label or extension", () => {
  const phones = [
    "+33 (0)6 12 34 56 78",
    "Tél. 04 76 12 06 34 poste 12",
    "04.76.12.06.34 / 06 99 88 77 66",
    "à demander",
  ];

  assert.deepEqual(phones.map(buildCallUrl), [
    "tel:+33612345678",
    "tel:0476120634",
    "tel:0476120634",
    null,
  ]);
});

test("keeps the reserved characters of an e-mail address as text", () => {
  assert.equal(buildEmailUrl("r&d?x@example.com"), "mailto:r%26d%3Fx@example.com");
});
