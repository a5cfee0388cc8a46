import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import {
  duplicateWeek,
  selectCopyableEvents,
  selectWeekOccurrences,
} from "../../lib/agenda/duplicateWeek.js";
import { formatWeek } from "../../lib/agenda/labels.js";
import { addPeriods, getWeekStart } from "../../lib/agenda/periods.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import DateField from "../ui/DateField.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";

/** Copies the week of `sourceDate` to a chosen week, then calls `onDuplicated(targetDate)`. */
export default function DuplicateWeekSheet({ sourceDate, onDuplicated, onClose }) {
  const i18n = useI18n();
  const { t, describeError } = i18n;
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const count = useStore(selectCopyableEvents, sourceDate).length;
  const [targetDate, setTargetDate] = useState(() => addPeriods(sourceDate, "week", 1));
  const isSameWeek = getWeekStart(targetDate) === getWeekStart(sourceDate);
  const sourceWeek = formatWeek(i18n, sourceDate, t("agenda.duplicate.rangeSeparator"));
  const targetWeek = formatWeek(i18n, targetDate, t("agenda.duplicate.rangeSeparator"));

  async function handleDuplicate() {
    const existingCount = selectWeekOccurrences(context.store.getState(), targetDate).length;
    const question = {
      title: t("agenda.duplicate.confirmTitle"),
      message: t("agenda.duplicate.confirmMessage", { count: existingCount, week: targetWeek }),
      confirmLabel: t("agenda.duplicate.confirm"),
    };
    if (existingCount > 0 && !(await confirm(question))) return;

    const copies = await duplicateWeek(context, { sourceDate, targetDate });
    showMessage(t("agenda.duplicate.done", { count: copies.length }));
    onDuplicated(targetDate);
    onClose();
  }

  return (
    <Sheet
      title={t("agenda.duplicate.title")}
      onClose={onClose}
      footer={
        count > 0 && (
          <Button label={t("common.duplicate")} isDisabled={isSameWeek} onPress={handleDuplicate} />
        )
      }
    >
      <Text>
        {t(`agenda.duplicate.${count > 0 ? "summary" : "empty"}`, { count, week: sourceWeek })}
      </Text>
      <Text color="muted">{t("agenda.duplicate.exclusions")}</Text>
      {count > 0 && (
        <DateField
          label={t("agenda.duplicate.target")}
          hint={t("agenda.duplicate.targetHint")}
          error={isSameWeek ? describeError({ code: "sameWeek" }) : undefined}
          text={targetWeek}
          value={targetDate}
          onChange={setTargetDate}
        />
      )}
    </Sheet>
  );
}
