import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import App from "../../app/App.jsx";
import { closeAccount } from "../../lib/account/openAccount.js";
import { openStore } from "../../lib/store/openStore.js";
import { fakeViews } from "./fakes/views.jsx";

const TAPPABLE_ROLE = /^(button|tab|radio|switch|checkbox|link)$/;

let tapCount = 0;

/** Returns the number of taps since the app was rendered. */
export function getTapCount() {
  return tapCount;
}

export function renderApp(services) {
  tapCount = 0;
  return render(<App services={{ ...services, views: { ...fakeViews, ...services.views } }} />);
}

/** Closes the prepared `context`, starts the app on its storage and waits for the Cockpit. */
export async function launchApp(context) {
  await closeAccount(context);
  renderApp(context.services);
  await findControl("New quote");
}

/** Returns the state that the running app has stored. */
export async function readStoredState({ services, uid }) {
  return (await openStore({ storage: services.keyValueStorage, uid })).getState();
}

/** Waits for an enabled control named `name`. If several match, returns the frontmost. */
export async function findControl(name) {
  return (await screen.findAllByRole(TAPPABLE_ROLE, { name, disabled: false, busy: false })).pop();
}

export async function tapControl(name) {
  const control = await findControl(name);
  tapCount += 1;
  await act(async () => fireEvent.press(control));
}

/** Types into each field of `textsByLabel`, replacing its content. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
    await act(async () => fireEvent(field, "blur"));
  }
}

export async function pickDate(label, calendarDate) {
  await tapControl(label);
  const picker = await screen.findByLabelText("date picker");
  await act(async () => fireEvent.changeText(picker, `${calendarDate}T12:00`));
}

/** Asserts that `text` becomes visible. */
export function expectText(text) {
  return waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

/** Asserts that an element with the accessibility label `label` becomes visible. */
export function expectLabel(label) {
  return waitFor(() => expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen());
}

export async function openInvoice({ number }) {
  await tapControl("Quotes & Invoices");
  await tapControl("Invoices");
  await tapControl(new RegExp(number));
}
