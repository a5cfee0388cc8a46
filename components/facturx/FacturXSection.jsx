import { getMonth } from "../../functions/domain/dates.js";
import { E_INVOICING_START_DATE, isFrenchParty } from "../../functions/domain/missingDetails.js";
import { useI18n } from "../../hooks/useI18n.js";
import { isInvoiceToProfessional, listSkippedDetails } from "../../lib/facturx/availability.js";
import { shareInvoiceXml } from "../../lib/facturx/shareXml.js";
import { useServices } from "../../providers/ServicesProvider.jsx";
import Badge from "../ui/Badge.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";

function getNextStepKey({ issueDate, snapshot: { client } }) {
  if (!isFrenchParty(client)) return "foreign";
  const isBeforeStart = client.category === "business" && issueDate < E_INVOICING_START_DATE;
  return isBeforeStart ? "businessBeforeStart" : client.category;
}

function PlainPdfSection({ skippedPaths }) {
  const { t } = useI18n();
  const details = skippedPaths
    .map((path) => t(`facturx.details.${path}`))
    .join(t("facturx.detailSeparator"));
  return (
    <Section
      title={t("facturx.title")}
      action={<Badge tone="grey" label={t("facturx.plainBadge")} />}
    >
      <Card>
        <Text>{t("facturx.plainExplanation", { details })}</Text>
      </Card>
    </Section>
  );
}

/** Says what the PDF of an invoice to a business or public body is, and where it goes. */
export default function FacturXSection({ document }) {
  const { t } = useI18n();
  const services = useServices();
  if (!isInvoiceToProfessional(document)) return null;
  const skippedPaths = listSkippedDetails(document);
  if (skippedPaths.length > 0) return <PlainPdfSection skippedPaths={skippedPaths} />;

  const nextStep = t(`facturx.nextStep.${getNextStepKey(document)}`, {
    startMonth: getMonth(E_INVOICING_START_DATE),
  });
  return (
    <Section title={t("facturx.title")} action={<Badge tone="green" label={t("facturx.badge")} />}>
      <Card>
        <Text>{`${t("facturx.explanation")} ${nextStep}`}</Text>
        <Button
          variant="outline"
          icon="code"
          label={t("facturx.shareXml")}
          onPress={() => shareInvoiceXml(services, document)}
        />
      </Card>
    </Section>
  );
}
