import { useRef, useState } from "react";

import { useFeedback } from "../providers/FeedbackProvider.jsx";

/**
 * Wraps a tap handler. While the promise that it returns is pending, `isRunning` is true and
 * further calls are ignored. A rejection is shown to the user.
 */
export function useAction(action) {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function run(...parameters) {
    if (isRunningRef.current) return;
    try {
      const result = action(...parameters);
      if (typeof result?.then !== "function") return;
      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
