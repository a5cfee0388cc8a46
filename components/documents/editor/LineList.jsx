import { memo, useCallback, useState } from "react";

import { assertRule } from "../../../functions/domain/errors.js";
import { MAX_LINE_COUNT } from "../../../functions/domain/limits.js";
import { calculateDocumentTotals } from "../../../functions/domain/totals.js";
import { applyVatTreatment } from "../../../functions/domain/vatTreatment.js";
import { useDraftLines } from "../../../hooks/useDraftLines.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { parseLines } from "../../../lib/documents/draftForm.js";
import { selectCurrentDeductions } from "../../../lib/documents/drafts.js";
import { createLineSuggester } from "../../../lib/documents/lineSuggestions.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import Button from "../../ui/Button.jsx";
import TotalsCard from "../TotalsCard.jsx";
import LineEditor from "./LineEditor.jsx";

const MemoizedLineEditor = memo(LineEditor);
const MemoizedButton = memo(Button);

/** The lines of a draft and their live totals. An empty draft's line is focused once it has a client. */
export default function LineList({ initialDraft, vatTreatment, hasClient, isSubmitted, onChange }) {
  const { t } = useI18n();
  const { store } = useAccount();
  const { lineValues, actions } = useDraftLines(initialDraft, onChange);
  const deductions = useStore(selectCurrentDeductions, initialDraft);
  const [suggestLines] = useState(() => createLineSuggester(store.getState(), initialDraft.id));
  const [initialBlankLineId] = useState(initialDraft.lines.length === 0 ? lineValues[0]?.id : null);
  const [addedLineId, setAddedLineId] = useState(null);
  const focusedLineId = addedLineId ?? (hasClient ? initialBlankLineId : null);
  const lines = applyVatTreatment(parseLines(lineValues), vatTreatment);

  const isFull = lineValues.length >= MAX_LINE_COUNT;
  const handleAddLine = useCallback(() => {
    assertRule(!isFull, "tooManyLines", { max: MAX_LINE_COUNT });
    setAddedLineId(actions.addLine());
  }, [actions, isFull]);

  return (
    <>
      {lineValues.map((values, index) => (
        <MemoizedLineEditor
          key={values.id}
          values={values}
          index={index}
          vatTreatment={vatTreatment}
          isFocusRequested={values.id === focusedLineId}
          isSubmitted={isSubmitted}
          actions={actions}
          suggestLines={suggestLines}
        />
      ))}
      <MemoizedButton
        variant="outline"
        icon="plus"
        label={t("draftEditor.line.add")}
        onPress={handleAddLine}
      />
      <TotalsCard
        totals={calculateDocumentTotals({ ...initialDraft, lines, deductions })}
        deductions={deductions}
        vatTreatment={vatTreatment}
      />
    </>
  );
}
