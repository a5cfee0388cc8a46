import { isFrenchParty } from "../../../functions/domain/missingDetails.js";
import { getContactName, isSiret } from "../../../functions/domain/parties.js";
import { describeShareCapital, formatLegalName } from "../document/content.js";
import { hasVatCategory } from "./taxes.js";
import { buildIdentifier, buildOptional, sanitizeText } from "./values.js";

const SCHEME_IDS = {
  siren: "0002",
  siret: "0009",
  directoryAddress: "0225",
  email: "EM",
  vatNumber: "VA",
  taxId: "FC",
};

// Rules BR-FR-23 and BR-FR-25 bound the characters and the length of a directory address.
const ROUTING_CODE_PATTERN = /^[\w.-]{1,100}$/;

function getSiren({ companyId }) {
  return companyId.slice(0, 9);
}

function buildSiret({ companyId }) {
  return isSiret(companyId) ? buildIdentifier(SCHEME_IDS.siret, companyId) : undefined;
}

export function buildPostalAddress({ street, postcode, city, country }) {
  return {
    "ram:PostcodeCode": sanitizeText(postcode),
    "ram:LineOne": sanitizeText(street),
    "ram:CityName": sanitizeText(city),
    // EN 16931 has its own code for Kosovo.
    "ram:CountryID": country === "XK" ? "1A" : country,
  };
}

function buildContact({ personName, phone, email }) {
  if (!personName && !phone && !email) return undefined;
  return {
    "ram:PersonName": sanitizeText(personName),
    "ram:TelephoneUniversalCommunication": buildOptional(sanitizeText(phone), (text) => ({
      "ram:CompleteNumber": text,
    })),
    "ram:EmailURIUniversalCommunication": buildOptional(sanitizeText(email), (text) => ({
      "ram:URIID": text,
    })),
  };
}

/** A business is addressed by its SIREN, and a public body down to its site and service. */
function buildElectronicAddress(party) {
  if (!isFrenchParty(party)) return { "ram:URIID": buildIdentifier(SCHEME_IDS.email, party.email) };
  const parts = [getSiren(party)];
  if (party.category === "publicBody") {
    parts.push(party.companyId);
    if (ROUTING_CODE_PATTERN.test(party.serviceCode ?? "")) parts.push(party.serviceCode);
  }
  return { "ram:URIID": buildIdentifier(SCHEME_IDS.directoryAddress, parts.join("_")) };
}

function buildVatRegistration(document, { vatNumber }) {
  // Rule BR-O-02 forbids VAT numbers on an invoice that is outside the scope of VAT.
  if (!vatNumber || hasVatCategory(document, "O")) return undefined;
  return { "ram:ID": buildIdentifier(SCHEME_IDS.vatNumber, vatNumber) };
}

export function buildSeller(document) {
  const { seller } = document.snapshot;
  const legalDetails = [describeShareCapital(seller), seller.rcsCity && `RCS ${seller.rcsCity}`];
  return {
    "ram:GlobalID": buildSiret(seller),
    "ram:Name": sanitizeText(formatLegalName(seller)),
    "ram:Description": sanitizeText(legalDetails.filter(Boolean).join(", ")),
    "ram:SpecifiedLegalOrganization": {
      "ram:ID": buildIdentifier(SCHEME_IDS.siren, getSiren(seller)),
      "ram:TradingBusinessName": sanitizeText(seller.tradeName),
    },
    "ram:DefinedTradeContact": buildContact(seller),
    "ram:PostalTradeAddress": buildPostalAddress(seller.address),
    "ram:URIUniversalCommunication": buildElectronicAddress(seller),
    "ram:SpecifiedTaxRegistration": buildVatRegistration(document, seller) ?? {
      "ram:ID": buildIdentifier(SCHEME_IDS.taxId, getSiren(seller)),
    },
  };
}

export function buildBuyer(document) {
  const { client } = document.snapshot;
  const name = getContactName(client);
  const isFrench = isFrenchParty(client);
  return {
    "ram:GlobalID": isFrench ? buildSiret(client) : undefined,
    "ram:Name": sanitizeText(name),
    "ram:SpecifiedLegalOrganization": buildOptional(isFrench, () => ({
      "ram:ID": buildIdentifier(SCHEME_IDS.siren, getSiren(client)),
    })),
    "ram:DefinedTradeContact": buildContact({
      personName: client.name === name ? null : client.name,
      email: client.email,
    }),
    "ram:PostalTradeAddress": buildPostalAddress(client.address),
    "ram:URIUniversalCommunication": buildElectronicAddress(client),
    "ram:SpecifiedTaxRegistration": buildVatRegistration(document, client),
  };
}
