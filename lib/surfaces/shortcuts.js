import { buildLink } from "../links/links.js";

/** Returns the app icon's shortcuts. The native module chooses each icon by `id`. */
export function buildShortcuts(t) {
  return [
    { id: "newTask", url: buildLink("Tasks", { quickAdd: true }) },
    { id: "newQuote", url: buildLink("Document", { type: "quote" }) },
  ].map((shortcut) => ({ ...shortcut, title: t(`surfaces.shortcuts.${shortcut.id}`) }));
}
