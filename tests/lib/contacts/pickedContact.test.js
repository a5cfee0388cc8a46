import assert from "node:assert/strict";
import { test } from "node:test";

import { buildPickedContactValues } from "../../../lib/contacts/pickedContact.js";

test("a company card without a person gives its name once", () => {
  const { name, company } = buildPickedContactValues({ name: null, company: "Atelier Berthaud" });

  assert.deepEqual({ name, company }, { name: "Atelier Berthaud", company: "" });
});

test("joins the lines of a street", () => {
  const { address } = buildPickedContactValues({
    address: { street: "Bâtiment C\r\n4 quai Perrière\n" },
  });

  assert.equal(address.street, "Bâtiment C, 4 quai Perrière");
});

test("reads a country given in French, in English or as a code", () => {
  const countries = ["Belgique", "United States", "ch", undefined].map(
    (country) => buildPickedContactValues({ address: { country } }).address.country,
  );

  assert.deepEqual(countries, ["BE", "US", "CH", "FR"]);
});
