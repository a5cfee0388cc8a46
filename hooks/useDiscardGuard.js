import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns a function that asks whether to discard typed changes, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
}

/** Asks before the screen closes with unsaved changes. Closing it from `onSubmit` does not ask. */
export function useDiscardGuard({ isDirty, isSubmitting }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmitting() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
