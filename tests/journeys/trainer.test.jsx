// A trainer whose courses are exempt from VAT, and who works on a phone and on a tablet.
import { act, screen } from "@testing-library/react-native";

import { createCredentials } from "../support/accounts.js";
import {
  expectLabel,
  expectText,
  fillFields,
  openInvoice,
  tapControl,
} from "../support/screens.jsx";
import { createTestServices } from "../support/testServices.js";
import {
  addClient,
  CLIENT_DETAILS,
  fillLine,
  issueDraft,
  openCockpit,
  openCockpitOffline,
  readPreviewHtml,
  recordPayment,
  signUp,
  startApp,
  startInvoice,
} from "./steps.js";

const PROSPECT_NAME = "Lycée des Géomètres";

const credentials = createCredentials();
const phone = createTestServices();
const tablet = createTestServices({ backend: phone.backend });

async function signIn() {
  await fillFields({ "E-mail": credentials.email, Password: credentials.password });
  await tapControl("Sign in");
}

function fillCourse(quantity, price) {
  return fillLine({ description: "Formation QGIS", quantity, price });
}

async function openProspect() {
  await tapControl("Clients & Prospects");
  await tapControl(new RegExp(PROSPECT_NAME));
}

test("11 January: the training declaration number is entered on the phone", async () => {
  await startApp(phone, "2027-01-11");
  await signUp("Inès Carrel", credentials);
  await tapControl("Open my Cockpit");

  await tapControl("Settings");
  await tapControl(/^Business details/);
  await tapControl("Trader, craftsperson or trainer?");
  await fillFields({ "Training declaration number (NDA)": "84691234569" });
  await tapControl("Save");

  await expectText(/^Saved\./);
});

test("29 January: the tablet signs in and issues an exempt invoice with that number", async () => {
  await startApp(tablet, "2027-01-29");
  await signIn();

  await startInvoice();
  await addClient("Institut Belledonne", "Business");
  await fillCourse("2", "950");
  await tapControl("VAT treatment");
  await tapControl("No VAT (exempt training)");
  await issueDraft("F-2027-0001", CLIENT_DETAILS);

  const html = await readPreviewHtml();
  expect(html).toContain("84691234569");
  expect(html).toContain("261-4-4°");
});

test("16 February: a payment recorded offline on each device is flagged on the Cockpit", async () => {
  await openCockpitOffline(tablet, "2027-02-14");
  await recordPayment("F-2027-0001");
  await openCockpit(phone, "2027-02-15");
  await recordPayment("F-2027-0001");

  await openCockpit(tablet, "2027-02-16");

  await expectText("€1,900.00 overpaid");
});

test("18 February: reversing the duplicate on the phone corrects the tablet", async () => {
  await openCockpit(phone, "2027-02-17");
  await openInvoice({ number: "F-2027-0001" });
  await tapControl("Reverse a payment");
  await tapControl(/15 Feb 2027/);
  await tapControl("Confirm reversal");
  await expectText("Entry reversed.");

  await openCockpit(tablet, "2027-02-18");

  await expectLabel("Contributions, €486.40, Estimate at 25.6%");
});

test("3 March: a month declared on the phone is no longer due on the tablet", async () => {
  await openCockpit(phone, "2027-03-02");
  await tapControl(/February 2027: €1,900\.00/);
  await tapControl("Mark declared, February 2027");
  await expectLabel("Declared on, 2 Mar 2027");

  await openCockpit(tablet, "2027-03-03");

  await expectText("Declare by 30 Apr 2027");
});

test("30 March: a week duplicated across the clock change keeps its times on the phone", async () => {
  await openCockpit(tablet, "2027-03-23");
  await tapControl("Agenda");
  await tapControl("Day");
  await tapControl("New event at 14:00");
  await fillFields({ Title: "Atelier QGIS" });
  await tapControl("Save");
  await tapControl("Week");
  await tapControl("Duplicate week");
  await tapControl("Duplicate");
  await expectText("1 event copied");

  await openCockpit(phone, "2027-03-30");
  await tapControl("Agenda");

  await expectLabel("Atelier QGIS, Tue 30 Mar, 14:00 – 15:00");
});

test("12 May: a quote drafted offline on the tablet is issued from the phone", async () => {
  await openCockpitOffline(tablet, "2027-05-10");
  await tapControl("Clients & Prospects");
  await tapControl("Prospects");
  await tapControl("New prospect");
  await fillFields({ Name: PROSPECT_NAME });
  await tapControl("Save");
  await tapControl(new RegExp(PROSPECT_NAME));
  await tapControl("New quote");
  await fillCourse("45", "900");
  await tapControl("Mark sent");
  await expectText("Numbering needs a connection. The document stays a draft.");
  await openCockpit(tablet, "2027-05-11");

  await openCockpit(phone, "2027-05-12");
  await tapControl("Quotes & Invoices");
  await tapControl(/Formation QGIS/);
  await issueDraft("D-2027-0001");

  await expectLabel("Total, €40,500.00");
});

test("13 May: that quote has taken the training exemption by default", async () => {
  await openCockpit(tablet, "2027-05-13");

  await tapControl("Quotes & Invoices");
  await tapControl(/D-2027-0001/);

  await expectText("No VAT (exempt training)");
});

test("22 June: accepting offline keeps a contact detail entered on the other device", async () => {
  await openCockpit(phone, "2027-06-18");
  await openProspect();
  await tapControl("Edit contact");
  await fillFields({ "E-mail": "intendance@geometres.example" });
  await tapControl("Save");
  await expectText("Contact saved.");

  await openCockpitOffline(tablet, "2027-06-21");
  await tapControl("Quotes & Invoices");
  await tapControl(/D-2027-0001/);
  await tapControl("Mark accepted");
  await tapControl("Accept anyway");
  await expectText("Quote accepted.");
  await openCockpit(tablet, "2027-06-22");
  await openProspect();

  await expectText("intendance@geometres.example");
});

test("4 November: a quote converted on both devices gives one invoice", async () => {
  await openCockpitOffline(tablet, "2027-11-02");
  await tapControl(/D-2027-0001/);
  await tapControl("Convert to invoice");
  await expectText("Invoice created as a draft.");
  await openCockpit(phone, "2027-11-03");
  await tapControl(/D-2027-0001/);
  await tapControl("Convert to invoice");
  await issueDraft("F-2027-0002", CLIENT_DETAILS);

  await openCockpit(tablet, "2027-11-04");
  await expectText(/F-2027-0002 was issued from another device/);
  await tapControl("Quotes & Invoices");
  await tapControl("Invoices");

  await expectText("€40,500.00 unpaid");
  expect(screen.queryByText("Draft")).toBeNull();
});

test("2 December: a payment recorded offline survives signing out", async () => {
  await openCockpitOffline(tablet, "2027-12-01");
  await recordPayment("F-2027-0002");
  await tapControl("Settings");
  await tapControl(/^Sign out/);
  await tapControl(/^Sign out/);
  await expectLabel("Sign in");
  act(() => tablet.network.setOnline(true));
  await signIn();
  await expectText("Up to date");

  await openCockpit(phone, "2027-12-02");

  await expectLabel(/^Collected this month, €40,500\.00/);
});

test("31 December: exempt training counts toward the ceiling but not the VAT thresholds", async () => {
  await openCockpit(phone, "2027-12-31");

  await tapControl("Finance");

  await expectText("€42,400.00 of €83,600.00");
  await expectText("€0.00 of €37,500.00");
});

test("3 January: a replacement phone restores the past year", async () => {
  await startApp(createTestServices({ backend: phone.backend }), "2028-01-03");
  await signIn();

  await tapControl("Finance");
  await tapControl("Previous year");

  await expectLabel(/^Collected in 2027, €42,400\.00/);
  await expectLabel("Contributions, €10,854.40, Estimate");
});
