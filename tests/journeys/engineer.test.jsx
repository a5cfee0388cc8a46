// A consulting engineer under Cipav, who passes both VAT thresholds during the year.
import {
  expectLabel,
  expectText,
  fillFields,
  openInvoice,
  pickDate,
  tapControl,
} from "../support/screens.jsx";
import { createTestServices } from "../support/testServices.js";
import {
  addClient,
  CLIENT_DETAILS,
  fillLine,
  issueDraft,
  openCockpit,
  readPreviewHtml,
  recordPayment,
  signUp,
  startApp,
  startInvoice,
} from "./steps.js";

const CLIENT_NAME = "Ouvrages du Rhône";

const phone = createTestServices();

function fillDays(quantity) {
  return fillLine({ description: "Note de calcul", quantity, price: "650" });
}

async function invoiceDays(date, quantity, expectedNumber) {
  await openCockpit(phone, date);
  await startInvoice();
  await tapControl(CLIENT_NAME);
  await fillDays(quantity);
  await issueDraft(expectedNumber);
}

test("11 January: the proposed Cipav rate includes the training levy", async () => {
  await startApp(phone, "2027-01-11");
  await signUp("Nadia Ferrand");
  await tapControl("Open my Cockpit");

  await tapControl(/^Contributions,/);
  await tapControl(/^Contribution rate/);
  await tapControl("Work out my rate");
  await tapControl("Cipav");
  await tapControl("Apply 23.4%");

  await expectText("From January 2027");
  await expectText("23.4%");
});

test("12 January: quarterly declarations move the next deadline to April", async () => {
  await openCockpit(phone, "2027-01-12");

  await tapControl(/^Contributions,/);
  await tapControl(/^Start date and regime/);
  await tapControl("Quarterly");
  await tapControl("Save");

  await expectLabel("Deadline, 30 Apr 2027");
});

test("26 February: January's invoice counts in the month of its payment", async () => {
  await openCockpit(phone, "2027-01-29");
  await startInvoice();
  await addClient(CLIENT_NAME, "Business");
  await fillDays("30");
  await issueDraft("F-2027-0001", CLIENT_DETAILS);

  await openCockpit(phone, "2027-02-26");
  await recordPayment("F-2027-0001");

  await expectLabel("Contributions, €4,563.00, Estimate at 23.4%");
});

test("28 June: a payment above 80 % of the base threshold gives a warning", async () => {
  await invoiceDays("2027-05-31", "18", "F-2027-0002");

  await openCockpit(phone, "2027-06-28");
  await recordPayment("F-2027-0002");

  await expectText(/nearing the VAT threshold: €31,200\.00 collected out of €37,500\.00/);
});

test("5 July: a deposit below the thresholds has no VAT", async () => {
  await openCockpit(phone, "2027-07-01");
  await tapControl("New quote");
  await tapControl(CLIENT_NAME);
  await fillLine({ description: "Diagnostic du pont", quantity: "1", price: "10 000" });
  await issueDraft("D-2027-0001");
  await tapControl("Mark accepted");
  await tapControl("Request deposit");
  await tapControl("Issue deposit invoice");
  await expectText("Number F-2027-0003 assigned.");

  await openCockpit(phone, "2027-07-05");
  await recordPayment("F-2027-0003");

  await expectLabel("Collected this month, €3,000.00, July 2027");
});

test("20 September: 38,100 collected announces VAT for January", async () => {
  await invoiceDays("2027-08-31", "6", "F-2027-0004");

  await openCockpit(phone, "2027-09-20");
  await recordPayment("F-2027-0004");

  await expectText(/charge VAT from 1 January 2028, or as soon as you pass €41,250\.00/);
});

test("18 October: 41,350 collected makes VAT due from the payment's own date", async () => {
  await invoiceDays("2027-09-30", "5", "F-2027-0005");
  await invoiceDays("2027-10-14", "2", "F-2027-0006");

  await openCockpit(phone, "2027-10-18");
  await tapControl("Record payment, F-2027-0005");
  await pickDate("Date", "2027-10-12");
  await tapControl("Save payment");

  await expectText(/VAT is due from 12 Oct 2027/);
});

test("25 October: the invoice issued after that date is reissued with VAT", async () => {
  await openCockpit(phone, "2027-10-25");
  await expectText(/F-2027-0006 has been issued without VAT since then/);

  await tapControl(/F-2027-0006 ·/);
  await tapControl(/^Cancel and reissue/);
  await tapControl("Continue");
  await tapControl("Issue credit note");
  await expectText("Number F-2027-0007 assigned.");
  await issueDraft("F-2027-0008", { "Your VAT number": "fr 44 732829320" });

  await expectLabel("Balance due, €1,560.00");
});

test("15 November: July's quote is invoiced with VAT, less its exempt deposit", async () => {
  await openCockpit(phone, "2027-11-15");

  await tapControl(/D-2027-0001/);
  await tapControl("Convert to invoice");
  await tapControl("Continue");
  await issueDraft("F-2027-0009");

  // 10,000 × 1.2 − 3,000
  await expectLabel("Balance due, €9,000.00");
});

test("10 December: contributions leave out the VAT collected", async () => {
  await openCockpit(phone, "2027-12-10");

  await recordPayment("F-2027-0008");
  await recordPayment("F-2027-0009");

  await expectLabel("Collected this month, €10,560.00, €8,300.00 excl. VAT");
  await expectLabel("Contributions, €1,942.20, Estimate at 23.4%");
});

test("3 January: the last quarter's declaration adds exempt and taxed turnover", async () => {
  await openCockpit(phone, "2028-01-03");

  await tapControl(/Declare by 31 Jan 2028/);

  // 3,250 + 1,300 + 7,000
  await expectLabel("Turnover to declare, €11,550.00");
  await expectLabel("Contributions (estimate), €2,702.70");
});

test("4 January: the overview gives the past year with and without VAT", async () => {
  await openCockpit(phone, "2028-01-04");

  await tapControl("Finance");
  await tapControl("Previous year");

  await expectLabel("Collected in 2027, €51,910.00, €49,650.00 excl. VAT");
  await expectLabel("Contributions, €11,618.10, Estimate");
});

test("5 January: the first invoice still prints its exemption", async () => {
  await openCockpit(phone, "2028-01-05");
  await tapControl("Quotes & Invoices");
  await fillFields({ "Client or number": "0001" });

  await openInvoice({ number: "F-2027-0001" });

  expect(await readPreviewHtml()).toMatch(/TVA non applicable, article 293\sB du CGI/);
});

test("10 January: VAT still applies although nothing is collected yet", async () => {
  await invoiceDays("2028-01-10", "1,5", "F-2028-0001");

  await expectLabel("Balance due, €1,170.00");
});
