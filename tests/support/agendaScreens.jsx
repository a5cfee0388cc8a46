import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestAccount } from "./accounts.js";
import { createTestEvent } from "./agenda.js";
import { launchApp, tapControl } from "./screens.jsx";

/** Starts the app on an account that has `events`. `options` go to `createTestAccount`. */
export async function launchWithEvents(events, options) {
  const context = await createTestAccount(options);
  for (const fields of events) await createTestEvent(context, fields);
  await launchApp(context);
  return context;
}

export async function pickTime(label, time) {
  await tapControl(label);
  const picker = await screen.findByLabelText("time picker");
  await act(async () => fireEvent.changeText(picker, `2027-01-01T${time}`));
}
