import { addCalendarDays } from "../../functions/domain/dates.js";
import { createTestAccount } from "../support/accounts.js";
import { createSentInvoice } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { findControl, launchApp, tapControl } from "../support/screens.jsx";

test("a sent invoice that was due yesterday is listed as overdue", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const invoice = await createSentInvoice(context);
  context.services.clock.setNow(`${addCalendarDays(invoice.dueDate, 1)}T09:00:00Z`);
  await launchApp(context);

  await tapControl("Quotes & Invoices");
  await tapControl("Invoices");

  expect(await findControl(new RegExp(invoice.number))).toHaveTextContent(/Overdue.*1 day late/);
});
