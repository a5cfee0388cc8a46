import { screen } from "@testing-library/react-native";

import { markDeclared } from "../../lib/finance/declarations.js";
import { createTestAccount } from "../support/accounts.js";
import { addReceipt, setToday } from "../support/finance.js";
import {
  expectLabel,
  expectText,
  fillFields,
  launchApp,
  pickDate,
  tapControl,
} from "../support/screens.jsx";

async function openRates(context) {
  await launchApp(context);
  await tapControl(/^Contributions,/);
  await tapControl(/^Contribution rate/);
}

test("moves the Cockpit to the next deadline once a month is marked as declared", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 123450);
  setToday(context, "2027-02-10");
  await launchApp(context);

  await tapControl(/January 2027: €1,235\.00/);
  await tapControl("Mark declared, January 2027");
  await expectLabel("Declared on, 10 Feb 2027");
  await tapControl("Back");

  await expectText("February 2027: €0.00");
  await expectText("Declare by 31 Mar 2027");
});

test("shows the difference of a month that changed after its declaration", async () => {
  const context = await createTestAccount();
  setToday(context, "2027-02-10");
  await markDeclared(context, "2027-01");
  await addReceipt(context, 25000, { date: "2027-01-20" });
  await launchApp(context);

  await tapControl("1 declaration to amend");

  await expectText(/You declared €0\.00\. Difference: \+€250\.00\./);
});

test("tells a company that it has no turnover to declare", async () => {
  await launchApp(
    await createTestAccount({ business: { legalForm: "SASU", shareCapitalCents: 100000 } }),
  );
  expect(screen.queryByText("URSSAF declarations")).toBeNull();

  await tapControl(/^Contributions,/);

  await expectText("No turnover to declare");
});

test("switches to quarterly declarations", async () => {
  await launchApp(await createTestAccount());
  await tapControl(/^Contributions,/);

  await tapControl(/^Start date and regime/);
  await tapControl("Quarterly");
  await tapControl("Save");

  await expectLabel("Deadline, 30 Apr 2027");
});

test("schedules a typed rate from next month", async () => {
  await openRates(await createTestAccount());

  await tapControl("Enter a rate");
  await fillFields({ Rate: "26,1 %" });
  await tapControl("Next month");
  await tapControl("Save");

  await expectText("26.1%");
  await expectText("From February 2027");
});

test("proposes the ACRE rate and schedules its end", async () => {
  await openRates(await createTestAccount());

  await tapControl("Work out my rate");
  await tapControl("ACRE");
  await pickDate("Business start date", "2026-11-02");
  await tapControl("Apply 19.4%");

  await expectText("From October 2027");
  await expectText("25.8%");
});
