import { useEffect } from "react";
import { Portal } from "react-native-paper";

import { useFeedback } from "../../providers/FeedbackProvider.jsx";

/** Renders a sheet or a dialog above the screens, which `OverlayHost` then hides from readers. */
export default function Overlay({ children }) {
  const { overlayCount } = useFeedback();

  useEffect(() => {
    overlayCount.setState(overlayCount.getState() + 1);
    return () => overlayCount.setState(overlayCount.getState() - 1);
  }, [overlayCount]);

  return <Portal>{children}</Portal>;
}
