import { screen } from "@testing-library/react-native";

import { addFeedHandler, buildCalendarText } from "../support/agenda.js";
import { launchWithEvents } from "../support/agendaScreens.jsx";
import { expectText, fillFields, findControl, tapControl } from "../support/screens.jsx";

async function openCalendarSync() {
  const { services } = await launchWithEvents([]);
  addFeedHandler(services.backend);
  await tapControl("Settings");
  await tapControl(/^Website calendar/);
  return services;
}

async function importText(text) {
  const { calendarFetcher } = await openCalendarSync();
  calendarFetcher.textsByUrl.set("https://site.example/bookings.ics", text);
  await fillFields({ "Website calendar address": "webcal://site.example/bookings.ics" });
  await tapControl("Import this calendar");
  return calendarFetcher;
}

test("publishing gives an address to share, without titles", async () => {
  const { sharing } = await openCalendarSync();
  await tapControl("Publish my agenda");
  await tapControl("Share the address");

  expect(sharing.sharedTexts).toEqual([expect.stringMatching(/\/serveCalendarFeed\/.+\.ics$/)]);
  expect(await findControl("Show titles")).not.toBeChecked();
});

test("turning the feed off revokes its address after a confirmation", async () => {
  await openCalendarSync();
  await tapControl("Publish my agenda");
  await findControl("Share the address");
  await tapControl("Publish my agenda");
  await tapControl("Revoke the address");

  await expectText("Address revoked");
  expect(screen.queryByLabelText("Share the address")).toBeNull();
});

test("an imported event opens read-only", async () => {
  const { requestedUrls } = await importText(
    buildCalendarText(["UID:1", "SUMMARY:Booking", "DTSTART:20270109T090000Z", "DURATION:PT1H"]),
  );
  await expectText("1 event, read on 8 Jan 2027 at 10:00");
  for (const name of ["Back", "Back", "Booking, Tomorrow, 10:00 – 11:00"]) await tapControl(name);

  await expectText(/^This event comes from your website’s calendar/);
  expect(screen.queryByLabelText("Save")).toBeNull();
  expect(requestedUrls).toHaveLength(1);
});

test("an address that leads to a web page is refused under its field", async () => {
  await importText("<html></html>");
  await expectText(/^This address does not lead to an iCalendar/);
});
