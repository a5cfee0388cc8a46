import { hasVatCategory } from "./taxes.js";
import { buildPostalAddress } from "./tradeParties.js";
import { buildDate, buildOptional } from "./values.js";

const ADDRESS_PATTERN = /^(.*[^, ])[, ]+(\d{5}) (.+)$/;

/** A delivery address is free text, taken to be in the client's country. */
function parseDeliveryAddress({ deliveryAddress, snapshot }) {
  const text = deliveryAddress.replace(/\s+/g, " ").trim();
  const [, street = text, postcode, city] = text.match(ADDRESS_PATTERN) ?? [];
  return { street, postcode, city, country: snapshot.client.address.country };
}

export function buildDelivery(document) {
  const { serviceDate, serviceEndDate, issueDate } = document;
  const address = parseDeliveryAddress(document);
  // Rules BR-IC-11 and BR-IC-12 demand a date and a country, even on a deposit invoice.
  const isIntraEuSupply = hasVatCategory(document, "K");
  const deliveryDate = serviceEndDate ?? serviceDate ?? (isIntraEuSupply ? issueDate : null);
  return {
    "ram:ShipToTradeParty": buildOptional(address.street || isIntraEuSupply, () => ({
      "ram:PostalTradeAddress": buildPostalAddress(address),
    })),
    "ram:ActualDeliverySupplyChainEvent": buildOptional(deliveryDate, (date) => ({
      "ram:OccurrenceDateTime": buildDate(date),
    })),
  };
}
