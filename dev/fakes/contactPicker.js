import { ServiceError } from "../../lib/errors.js";

const EXAMPLE_CONTACT = {
  name: "Hélène Roussel",
  company: "Atelier Valbrune",
  email: "helene@valbrune.example",
  phone: "+33 6 39 98 56 78",
  address: { street: "4 quai Perrière", postcode: "38000", city: "Grenoble", country: "France" },
};

/** Picks `contact`; null stands for a cancelled picker. */
export function createFakeContactPicker({ contact = EXAMPLE_CONTACT, isDenied = false } = {}) {
  return {
    async pickContact() {
      if (isDenied) throw new ServiceError("contactsDenied");
      return contact;
    },
  };
}
