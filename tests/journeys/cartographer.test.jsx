// A VAT-exempt cartographer, at 25.6 %, who leaves another invoicing tool in May.
import { waitFor } from "@testing-library/react-native";

import { expectLabel, expectText, fillFields, pickDate, tapControl } from "../support/screens.jsx";
import { createTestServices } from "../support/testServices.js";
import {
  addClient,
  CLIENT_DETAILS,
  fillLine,
  issueDraft,
  openCockpit,
  recordPayment,
  signUp,
  startApp,
  startInvoice,
} from "./steps.js";

const CLIENT_NAME = "Commune de Valbrune";

const phone = createTestServices();

async function fillReceipt(invoiceNumber, amount, date) {
  await fillFields({ Client: "Parc du Vercors", "Invoice number": invoiceNumber, Amount: amount });
  await pickDate("Date", date);
}

test("10 May: Business Setup takes the other tool's last numbers", async () => {
  await startApp(phone, "2027-05-10");
  await signUp("Camille Martin");

  await tapControl("Already invoiced in 2027 with another tool?");
  await fillFields({ "Last quote": "7", "Last invoice": "F-2027-0012" });
  await tapControl("Open my Cockpit");

  await expectLabel("Contributions, €0.00, Estimate at 25.6%");
});

test("11 May: receipts for the other tool's invoices count in the year", async () => {
  await openCockpit(phone, "2027-05-11");
  await tapControl("Finance");

  await tapControl("Add them");
  await fillReceipt("F-2027-0010", "3 200", "2027-02-15");
  await tapControl("Save and add another");
  await tapControl("Save anyway");
  await expectText("Receipt of €3,200.00 recorded.");
  await fillReceipt("F-2027-0011", "2 750,50 €", "2027-04-20");
  await tapControl("Save and add another");
  await tapControl("Save anyway");
  await expectText("Receipt of €2,750.50 recorded.");
  await fillReceipt("F-2027-0012", "1800", "2027-05-06");
  await tapControl("Save receipt");

  await expectLabel(/^Collected in 2027, €7,750\.50/);
  await expectText("€7,750.50 of €37,500.00");
});

test("12 May: the first quote continues the other tool's series", async () => {
  await openCockpit(phone, "2027-05-12");

  await tapControl("Create a quote");
  await addClient(CLIENT_NAME, "Public body");
  await fillLine({ description: "Relevé des sentiers", quantity: "7,5", price: "420" });
  await tapControl("Add a line");
  await fillLine({ description: "Carte au 1:10 000", quantity: "1", price: "680,50" }, 2);
  await issueDraft("D-2027-0008");
  await tapControl("Back");

  await expectLabel("Pending quotes, €3,830.50, 1 quote");
});

test("20 May: the deposit asks for the client's details and takes the next number", async () => {
  await openCockpit(phone, "2027-05-20");
  await tapControl(/^Pending quotes/);
  await tapControl(/D-2027-0008/);
  await tapControl("Mark accepted");

  await tapControl("Request deposit");
  await tapControl("Issue deposit invoice");
  await fillFields(CLIENT_DETAILS);
  await tapControl("Save and continue");

  await expectText("Number F-2027-0013 assigned.");
  await expectLabel("Balance due, €1,149.15");
});

test("25 May: April's declaration, still open at Business Setup, is asked for", async () => {
  await openCockpit(phone, "2027-05-25");

  await tapControl(/April 2027: €2,751\.00/);
  await expectLabel("Deadline, 31 May 2027");
  await tapControl("Mark declared, April 2027");

  await expectLabel("Declared on, 25 May 2027");
});

test("2 June: May is declared with the receipt from before Business Setup", async () => {
  await openCockpit(phone, "2027-06-02");

  await tapControl(/May 2027: €1,800\.00/);
  await tapControl("Mark declared, May 2027");

  await expectLabel("Declared on, 2 Jun 2027");
});

test("8 June: a transfer found on May's bank statement calls for an amendment", async () => {
  await openCockpit(phone, "2027-06-08");

  await tapControl("Record payment, F-2027-0013");
  await pickDate("Date", "2027-05-31");
  await tapControl("Save payment");
  await tapControl("Save anyway");
  await tapControl("1 declaration to amend");

  await expectText(/You declared €1,800\.00\. Difference: \+€1,149\.00\./);
});

test("15 July: the final invoice deducts the deposit", async () => {
  await openCockpit(phone, "2027-07-15");

  await tapControl(/D-2027-0008/);
  await tapControl("Convert to invoice");
  await issueDraft("F-2027-0014");

  await expectLabel("Balance due, €2,681.35");
});

test("25 August: the reminder of the overdue invoice states its balance", async () => {
  await openCockpit(phone, "2027-08-25");

  await tapControl("11 days late");
  await tapControl(/^Remind/);

  await expectText("Reminder added to the client’s history.");
  expect(phone.mailComposer.composedMails[0].body).toMatch(/2\s681,35\s€/);
});

test("3 September: a partial payment and a credit note both lower the balance", async () => {
  await openCockpit(phone, "2027-09-03");

  await recordPayment("F-2027-0014", "2 000");
  await tapControl(/F-2027-0014 ·/);
  await tapControl(/^Create a credit note/);
  await tapControl("Partial");
  await fillFields({ Amount: "180,50" });
  await tapControl("Issue credit note");
  await expectText("Number F-2027-0015 assigned.");

  await expectText(/€2,000\.00 paid, €500\.85 due/);
});

test("5 October: the last payment leaves nothing unpaid", async () => {
  await openCockpit(phone, "2027-10-05");

  await recordPayment("F-2027-0014");
  await tapControl("Finance");

  await expectLabel(/^Unpaid, €0\.00/);
});

test("3 January: the overview totals the past year across both tools", async () => {
  await openCockpit(phone, "2028-01-03");

  await tapControl("Finance");
  await tapControl("Previous year");

  // 7,750.50 + 3,830.50 − 180.50
  await expectLabel(/^Collected in 2027, €11,400\.50/);
  // 819.20 + 704.13 + 754.98 + 512.00 + 128.22
  await expectLabel("Contributions, €2,918.53, Estimate");
});

test("4 January: the past year's ledger exports every receipt in date order", async () => {
  await openCockpit(phone, "2028-01-04");
  await tapControl("Finance");
  await tapControl("Previous year");
  await tapControl("Ledger");

  await tapControl("Export the ledger");
  await tapControl("CSV");

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const [, ...rows] = phone.sharing.sharedFiles[0].content.split("\r\n");
  expect(rows).toEqual([
    "15/02/2027;F-2027-0010;Parc du Vercors;Prestation de services;Virement;3200,00;0,00;3200,00;",
    "20/04/2027;F-2027-0011;Parc du Vercors;Prestation de services;Virement;2750,50;0,00;2750,50;",
    "06/05/2027;F-2027-0012;Parc du Vercors;Prestation de services;Virement;1800,00;0,00;1800,00;",
    "31/05/2027;F-2027-0013;Commune de Valbrune;Prestation de services (acompte);Virement;1149,15;0,00;1149,15;",
    "03/09/2027;F-2027-0014;Commune de Valbrune;Prestation de services;Virement;2000,00;0,00;2000,00;",
    "05/10/2027;F-2027-0014;Commune de Valbrune;Prestation de services;Virement;500,85;0,00;500,85;",
  ]);
});

test("5 January: the new year's series restarts at 0001", async () => {
  await openCockpit(phone, "2028-01-05");

  await startInvoice();
  await tapControl(CLIENT_NAME);
  await fillLine({ description: "Mise à jour de la carte", quantity: "0,5", price: "440" });

  await issueDraft("F-2028-0001");
  await expectLabel("Balance due, €220.00");
});
