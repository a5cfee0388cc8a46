import { createI18n } from "../../lib/i18n/createI18n.js";

const TAPPABLE_ROLES = ["button", "tab", "radio", "switch", "checkbox", "link"];

/** Returns what a scene uses to reach its screen: `t`, `tapControl`, `fillField` and `page`. */
export function createDriver(page, language) {
  return {
    page,
    t: createI18n(language).t,

    /** Taps the first visible control whose name is the string `name`, or matches the RegExp. */
    tapControl: (name) =>
      TAPPABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
        .reduce((left, right) => left.or(right))
        .first()
        .click(),

    fillField: (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text),

    /** Scrolls the content at the centre of the screen by `distancePx`. */
    async scrollContent(distancePx) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distancePx);
    },
  };
}
