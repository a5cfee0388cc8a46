import { screen, waitFor } from "@testing-library/react-native";

import { EMPTY_ADDRESS } from "../../functions/domain/parties.js";
import { createTestAccount } from "../support/accounts.js";
import { createClient, createDraft, createSentInvoice } from "../support/billing.js";
import { expectText, fillFields, launchApp, openInvoice, tapControl } from "../support/screens.jsx";

const SIREN_LABEL = "Client’s SIRET or SIREN";
const SKIP_LABEL = "Continue with a plain PDF";

jest.mock("@cantoo/pdf-lib", () => {
  throw new Error("@cantoo/pdf-lib must not be evaluated before a PDF is printed");
});

async function startIssuing(client, now) {
  const context = await createTestAccount();
  if (now) context.services.clock.setNow(now);
  const contact = await createClient(context, { companyId: "", ...client });
  await createDraft(context, "invoice", { contactId: contact.id });
  await launchApp(context);
  await tapControl("Quotes & Invoices");
  await tapControl("Invoices");
  await tapControl(/Atelier Berthaud/);
  await tapControl("Mark sent");
}

test("shares the XML alone, offline", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);
  context.services.network.setOnline(false);
  await launchApp(context);
  await openInvoice(invoice);

  await tapControl("Share the XML alone");

  await waitFor(() =>
    expect(context.services.sharing.sharedFiles).toEqual([
      {
        fileName: "F-2027-0001 Atelier Berthaud.xml",
        mimeType: "application/xml",
        content: expect.stringContaining("<ram:GrandTotalAmount>1450.00<"),
      },
    ]),
  );
});

test("asks for the client's SIREN, then issues a Factur-X invoice", async () => {
  await startIssuing();

  await fillFields({ [SIREN_LABEL]: "356 000 000" });
  await tapControl("Save and continue");
  await tapControl("Number and issue");

  await expectText(/upload it to your approved platform/);
});

test("one tap skips the SIREN and gives a plain PDF", async () => {
  await startIssuing();

  await tapControl(SKIP_LABEL);
  await tapControl("Number and issue");

  await expectText(/issued without the client’s SIREN/);
});

test("an optional SIREN left empty beside a mandatory address is not asked again", async () => {
  await startIssuing({ address: EMPTY_ADDRESS });

  await fillFields({ "Street address": "4 quai Perrière", Postcode: "38000", City: "Grenoble" });
  await tapControl("Save and continue");

  await expectText("Issue this invoice?");
});

test("the SIREN cannot be skipped from 2027-09-01", async () => {
  await startIssuing({}, "2027-09-01T09:00:00.000Z");

  await tapControl("Save and continue");

  await expectText("This field is required.");
  expect(screen.queryByText(SKIP_LABEL)).toBeNull();
});
