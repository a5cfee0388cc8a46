/** Calls `onUrl` with the link that launched the app, then with each link or notification opened. */
export function subscribeToLinks({ linking, notifications }, { onUrl, onError }) {
  const unsubscribeFunctions = [linking, notifications].map((source) => {
    source.getInitialUrl().then((url) => url && onUrl(url), onError);
    return source.subscribe(onUrl);
  });
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
