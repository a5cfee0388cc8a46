import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

import { ServiceError } from "../lib/errors.js";

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.EMAILS,
  ContactField.PHONES,
  ContactField.ADDRESSES,
];

export const contactPicker = {
  /** Resolves to the chosen `{ name, company, email, phone, address }`, or null if cancelled. */
  async pickContact() {
    // The picker needs no permission, but it returns only an id, and reading the details does.
    if (!(await requestPermissionsAsync()).granted) throw new ServiceError("contactsDenied");
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    // With limited access, iOS also lists contacts that the app may not read.
    const details = await contact.getDetails(FIELDS).catch((cause) => {
      throw new ServiceError("contactUnreadable", { cause });
    });
    return {
      name: details.fullName,
      company: details.company,
      email: details.emails?.[0]?.address,
      phone: details.phones?.[0]?.number,
      address: details.addresses?.[0],
    };
  },
};
