import { configure } from "@testing-library/react-native";

/** Parses JSON inside Jest's realm: deep equality tells Node's own arrays and objects apart. */
async function fetchInTestRealm(...parameters) {
  const response = await globalThis.nodeFetchGlobals.fetch(...parameters);
  response.json = async () => JSON.parse(await response.text());
  return response;
}

Object.assign(globalThis, globalThis.nodeFetchGlobals, { fetch: fetchInTestRealm });

configure({ asyncUtilTimeout: 20_000 });

// Sync and autosave update the screens between a test's steps, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  const lines = console.error.mock?.calls.map(([line]) => String(line)) ?? [];
  expect(lines.filter((line) => line.startsWith("Missing message"))).toEqual([]);
});
