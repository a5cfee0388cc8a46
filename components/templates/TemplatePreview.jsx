import { useCallback, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { DEFAULT_TEMPLATE } from "../../functions/domain/snapshot.js";
import { useAsyncResult } from "../../hooks/useAsyncResult.js";
import { useI18n } from "../../hooks/useI18n.js";
import { RADII } from "../../lib/design/tokens.js";
import { VIEWPORT_HEIGHT_PX, VIEWPORT_WIDTH_PX } from "../../lib/export/pageGeometry.js";
import { renderTemplatePreview } from "../../lib/templates/preview.js";
import { parseAccentHex } from "../../lib/templates/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import ErrorState from "../ui/ErrorState.jsx";
import LoadingState from "../ui/LoadingState.jsx";

/** An example invoice that follows the editor's `values`. */
export default function TemplatePreview({ values }) {
  const { t } = useI18n();
  const context = useAccount();
  const { HtmlView } = context.services.views;
  const { accentHex: accentText, footerText, layout, logo } = useDeferredValue(values);
  const accentHex = parseAccentHex(accentText) ?? DEFAULT_TEMPLATE.accentHex;
  const loadHtml = useCallback(
    () => renderTemplatePreview(context, { accentHex, footerText, layout, logo }),
    [context, accentHex, footerText, layout, logo],
  );
  const { value: html, error, retry } = useAsyncResult(loadHtml);

  if (error) return <ErrorState error={error} onRetry={retry} />;
  return (
    <View style={styles.page}>
      {html ? <HtmlView html={html} label={t("templates.preview")} /> : <LoadingState />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    aspectRatio: VIEWPORT_WIDTH_PX / VIEWPORT_HEIGHT_PX,
    borderRadius: RADII.card,
    overflow: "hidden",
    // A drag on the preview scrolls the form.
    pointerEvents: "none",
  },
});
