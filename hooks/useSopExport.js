import { useState } from "react";

import { shareSopFile } from "../lib/sops/export.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns `exportSop(format)`, and its `progress` from 0 to 1, which is null when idle. */
export function useSopExport(sopId) {
  const context = useAccount();
  const i18n = useI18n();
  const [progress, setProgress] = useState(null);

  async function exportSop(format) {
    setProgress(0);
    try {
      await shareSopFile(context, { sopId, format, i18n, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  return { exportSop, progress };
}
