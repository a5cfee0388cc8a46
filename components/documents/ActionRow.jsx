import { ActivityIndicator } from "react-native-paper";

import { useAction } from "../../hooks/useAction.js";
import ListRow from "../ui/ListRow.jsx";

/** A row that shows a spinner while `onPress` prints or issues a document. */
export default function ActionRow({ onPress, ...props }) {
  const { run, isRunning } = useAction(onPress);
  const trailing = isRunning ? <ActivityIndicator size={18} aria-hidden /> : undefined;
  return <ListRow aria-busy={isRunning} trailing={trailing} onPress={run} {...props} />;
}
