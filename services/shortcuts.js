import { nativeSurfaces } from "../modules/native-surfaces/index.js";

export const shortcuts = {
  /** Replaces the app icon's `[{ id, title, url }]` shortcuts. A tap arrives through `linking`. */
  publish: (items) => nativeSurfaces.setShortcuts(items),
};
