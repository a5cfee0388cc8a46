import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createMissionFromQuote } from "../../lib/missions/fromQuote.js";
import { saveTask } from "../../lib/tasks/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { createAcceptedQuote } from "../support/billing.js";
import { expectText, launchApp, readStoredState, tapControl } from "../support/screens.jsx";

const mockRenderedTabs = new Set();

/** Returns the module at `modulePath` with a screen that records each render inside it. */
function mockProfileScreen(modulePath, tabName) {
  const { createElement, Profiler } = jest.requireActual("react");
  const TabScreen = jest.requireActual(modulePath).default;
  const profilerProps = { id: tabName, onRender: () => mockRenderedTabs.add(tabName) };
  return {
    __esModule: true,
    default: function ProfiledScreen(props) {
      return createElement(Profiler, profilerProps, createElement(TabScreen, props));
    },
  };
}

jest.mock("../../app/protected/cockpit/cockpit.jsx", () =>
  mockProfileScreen("../../app/protected/cockpit/cockpit.jsx", "Cockpit"),
);
jest.mock("../../app/protected/documents/document-list.jsx", () =>
  mockProfileScreen("../../app/protected/documents/document-list.jsx", "Documents"),
);
jest.mock("../../app/protected/contacts/contact-list.jsx", () =>
  mockProfileScreen("../../app/protected/contacts/contact-list.jsx", "Contacts"),
);
jest.mock("../../app/protected/agenda/agenda.jsx", () =>
  mockProfileScreen("../../app/protected/agenda/agenda.jsx", "Agenda"),
);
jest.mock("../../app/protected/tasks/task-list.jsx", () =>
  mockProfileScreen("../../app/protected/tasks/task-list.jsx", "Tasks"),
);

test("ticking a task, and the sync that follows, re-render no other tab", async () => {
  const context = await createTestAccount();
  const mission = await createMissionFromQuote(context, (await createAcceptedQuote(context)).id);
  await saveTask(context, { title: "Relire", dueDate: "2027-01-08", missionId: mission.id });
  await launchApp(context);
  for (const tab of ["Quotes & Invoices", "Clients & Prospects", "Agenda", "To-do"])
    await tapControl(tab);
  const checkbox = await screen.findByRole("checkbox", { name: "Relire" });
  expect(mockRenderedTabs.size).toBe(5);
  mockRenderedTabs.clear();

  await act(async () => fireEvent.press(checkbox));

  await expectText("0 open tasks");
  await waitFor(async () => expect((await readStoredState(context)).syncOps.rows).toEqual([]));
  expect([...mockRenderedTabs]).toEqual(["Tasks"]);
});
