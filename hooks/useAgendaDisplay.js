import { useState } from "react";

import { saveDeviceValue, selectDeviceValue } from "../lib/store/deviceState.js";
import { useAccount } from "../providers/AccountProvider.jsx";

const DISPLAY_KEY = "agendaDisplay";
const DEFAULT_DISPLAY = { view: "week", isHeatmap: false };

/** Returns the agenda's `{ view, isHeatmap, changeDisplay }`. The phone remembers the choice. */
export function useAgendaDisplay() {
  const context = useAccount();
  // Component state makes a change visible without waiting for storage.
  const [display, setDisplay] = useState(
    () => selectDeviceValue(context.store.getState(), DISPLAY_KEY) ?? DEFAULT_DISPLAY,
  );

  function changeDisplay(fields) {
    const nextDisplay = { ...display, ...fields };
    setDisplay(nextDisplay);
    return saveDeviceValue(context, DISPLAY_KEY, nextDisplay);
  }

  return { ...display, changeDisplay };
}
