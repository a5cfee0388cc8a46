import { isSiret } from "../../functions/domain/parties.js";
import { useI18n } from "../../hooks/useI18n.js";
import { buildCallUrl, buildEmailUrl, openContactUrl } from "../../lib/contacts/contactUrls.js";
import { getCountryName } from "../../lib/i18n/countries.js";
import { useServices } from "../../providers/ServicesProvider.jsx";
import Avatar from "../ui/Avatar.jsx";
import Badge from "../ui/Badge.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";

function describeAddress({ street, postcode, city, country }, language) {
  const countryName = country !== "FR" && getCountryName(country, language);
  return [street, `${postcode} ${city}`.trim(), countryName].filter(Boolean).join(", ");
}

/** Who the contact is and how to reach them. */
export default function ContactSummary({ contact }) {
  const { t, language } = useI18n();
  const services = useServices();
  const { kind, category, companyId, email, phone } = contact;
  const callUrl = buildCallUrl(phone);
  const address = describeAddress(contact.address, language);

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={contact.name} />}
        title={contact.name}
        subtitle={t(`contacts.categories.${category}`)}
        trailing={
          <Badge
            tone={kind === "prospect" ? "amber" : "green"}
            label={t(`contacts.kinds.${kind}`)}
          />
        }
      />
      {phone !== "" && (
        <ListRow
          icon="phone"
          title={phone}
          label={t("contacts.call", { phone })}
          onPress={callUrl && (() => openContactUrl(services, callUrl))}
        />
      )}
      {email !== "" && (
        <ListRow
          icon="mail"
          title={email}
          label={t("contacts.write", { email })}
          onPress={() => openContactUrl(services, buildEmailUrl(email))}
        />
      )}
      {address !== "" && <ListRow icon="map-pin" title={address} />}
      {companyId !== "" && (
        <ListRow icon="hash" title={companyId} subtitle={isSiret(companyId) ? "SIRET" : "SIREN"} />
      )}
    </RowGroup>
  );
}
