import { useEffect, useRef, useState } from "react";

import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

const ZIP_TYPE = { mimeType: "application/zip", uti: "public.zip-archive" };

/**
 * Runs the data export. `progress` is set while it runs, and `archive` once it has finished.
 * Unmounting cancels it. Sharing waits for a tap, because the export can finish behind the lock.
 */
export function useDataExport() {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const [progress, setProgress] = useState(null);
  const [archive, setArchive] = useState(null);
  const controllerRef = useRef(null);
  const { keepAwake, sharing } = context.services;

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport() {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setArchive(null);
    setProgress({ doneCount: 0, fileCount: 0 });
    try {
      await keepAwake.activate();
      const { exportAccount } = await import("../lib/dataExport/exportAccount.js");
      setArchive(await exportAccount(context, { t, signal, onProgress: setProgress }));
    } catch (error) {
      if (error.code !== "exportCancelled") throw error;
      showMessage(t("dataExport.cancelled"));
    } finally {
      setProgress(null);
      await keepAwake.deactivate();
    }
  }

  return {
    progress,
    archive,
    startExport,
    cancelExport: () => controllerRef.current.abort(),
    shareArchive: () => sharing.shareFile(archive.uri, { ...ZIP_TYPE, title: archive.fileName }),
  };
}
