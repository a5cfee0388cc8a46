import { useEffect, useState } from "react";

import { buildMediaUrl } from "../functions/domain/media.js";
import { resolveImageUri } from "../lib/media/images.js";
import { useAccount } from "../providers/AccountProvider.jsx";

/** Returns `{ uri, error }` for `source`, with neither while loading. It retries on reconnection. */
export function useImageUri(source) {
  const context = useAccount();
  const [result, setResult] = useState(null);
  const { url, localUri } = source ?? {};
  // The key is the same before and after the upload, so the image stays on screen.
  const key = localUri ? buildMediaUrl(localUri) : url;

  useEffect(() => {
    let isCurrent = true;
    const loadUri = () =>
      resolveImageUri(context, { url, localUri }).then(
        (uri) => isCurrent && setResult({ key, uri }),
        (error) => isCurrent && setResult({ key, error }),
      );
    loadUri();
    const unsubscribe = context.services.network.subscribe((isOnline) => isOnline && loadUri());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [context, key, localUri, url]);

  return result && result.key === key ? result : {};
}
