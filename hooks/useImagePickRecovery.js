import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { assertRule } from "../functions/domain/errors.js";
import { recoverImagePick } from "../lib/sops/pickRecovery.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/** At launch, opens the SOP whose image pick was interrupted and reports the outcome. */
export function useImagePickRecovery() {
  const context = useAccount();
  const navigation = useNavigation();
  const { t } = useI18n();
  const { showError, showMessage } = useFeedback();

  const handleOutcome = useEffectEvent(({ sopId, imageCount }) => {
    if (sopId) navigation.navigate("Sop", { sopId });
    assertRule(imageCount > 0, "sopImagePickInterrupted");
    showMessage(t("sops.imagesAdded", { count: imageCount }));
  });

  useEffect(() => {
    recoverImagePick(context)
      .then((outcome) => outcome && handleOutcome(outcome))
      .catch(showError);
  }, [context, showError]);
}
