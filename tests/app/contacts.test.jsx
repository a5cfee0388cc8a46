import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeContactPicker } from "../../dev/fakes/contactPicker.js";
import { saveContact } from "../../lib/contacts/commands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../support/accounts.js";
import { createClient, createDraft } from "../support/billing.js";
import {
  expectText,
  fillFields,
  launchApp,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";

async function openCard(contactFields) {
  const context = await createTestAccount();
  const contact = await createClient(context, contactFields);
  await synchronizeAll(context);
  await launchApp(context);
  await tapControl("Clients & Prospects");
  await tapControl(/Atelier Berthaud/);
  return { context, contact };
}

test("the card calls and writes to the contact", async () => {
  const { context } = await openCard({ phone: "06 12 34 56 78", email: "contact@example.com" });

  await tapControl("Call 06 12 34 56 78");
  await tapControl("Write to contact@example.com");

  expect(context.services.linking.openedUrls).toEqual([
    "tel:0612345678",
    "mailto:contact@example.com",
  ]);
});

test("converts a prospect by hand", async () => {
  const { context } = await openCard({ kind: "prospect" });

  await tapControl("Convert to client");

  await expectText("This prospect is now a client.");
  expect((await readStoredState(context)).contacts.rows).toMatchObject([{ kind: "client" }]);
});

test("a follow-up due today appears on the Cockpit until it is ticked", async () => {
  await openCard();
  await tapControl("New follow-up");
  await tapControl("Today");
  await tapControl("Save");
  await tapControl("Back");
  await tapControl("Cockpit");
  await expectText("Follow-ups due");

  await act(async () =>
    fireEvent.press(screen.getByRole("checkbox", { name: "Atelier Berthaud" })),
  );

  await expectText("Follow-up done.");
  expect(screen.queryByText("Follow-ups due")).toBeNull();
});

test("saving the form keeps what sync changed in another field meanwhile", async () => {
  const { context, contact } = await openCard();
  const readContact = async () => (await readStoredState(context)).contacts.get(contact.id);
  await tapControl("Edit contact");
  await fillFields({ Phone: "06 12 34 56 78" });
  const secondPhone = await openSecondPhone(context);
  await saveContact(secondPhone, { id: contact.id, email: "new@example.com" });
  await synchronizeAll(secondPhone);
  await act(async () => context.services.appState.setState("active"));
  await waitFor(async () => expect((await readContact()).email).toBe("new@example.com"));

  await tapControl("Save");

  await expectText("Contact saved.");
  expect(await readContact()).toMatchObject({ phone: "06 12 34 56 78", email: "new@example.com" });
});

test("a long history renders five rows, then more on request", async () => {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context);
  for (let index = 0; index < 30; index += 1) await createDraft(context, "quote", { contactId });
  await launchApp(context);
  await tapControl("Clients & Prospects");
  await tapControl(/Atelier Berthaud/);
  expect(await screen.findAllByText("€1,450.00")).toHaveLength(5);

  await tapControl("Show more (25)");

  expect(screen.getAllByText("€1,450.00")).toHaveLength(25);
});

test("offers the system settings when contacts access is denied", async () => {
  const context = await createTestAccount({
    contactPicker: createFakeContactPicker({ isDenied: true }),
  });
  await launchApp(context);
  await tapControl("Create your first client");

  await tapControl("Fill from my contacts");
  await tapControl("Open settings");

  expect(context.services.linking.openedUrls).toEqual(["app-settings:"]);
});

test("a picked contact without an e-mail address keeps the typed one", async () => {
  const contactPicker = createFakeContactPicker({ contact: { name: "Hélène Roussel" } });
  await launchApp(await createTestAccount({ contactPicker }));
  await tapControl("Create your first client");
  await fillFields({ "E-mail": "helene@valbrune.example" });

  await tapControl("Fill from my contacts");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hélène Roussel");
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("helene@valbrune.example");
});
