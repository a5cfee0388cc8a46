import { createContext, use, useState } from "react";

import { createFeedback } from "../lib/feedback.js";

const FeedbackContext = createContext(null);

/** Returns `{ confirm, showMessage, showError }`. `FeedbackHost` displays their requests. */
export function useFeedback() {
  return use(FeedbackContext);
}

export default function FeedbackProvider({ children }) {
  const [feedback] = useState(createFeedback);
  return <FeedbackContext value={feedback}>{children}</FeedbackContext>;
}
