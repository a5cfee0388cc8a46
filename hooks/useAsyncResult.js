import { useEffect, useState } from "react";

/** Runs the memoized `load` and returns `{ value, error, retry }`. `value` stays while reloading. */
export function useAsyncResult(load) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ value }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
