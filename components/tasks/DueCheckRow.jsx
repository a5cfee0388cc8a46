import { useI18n } from "../../hooks/useI18n.js";
import { isPastDue } from "../../lib/missions/plan.js";
import CheckRow from "../ui/CheckRow.jsx";

/** The row of a task, a deliverable or a follow-up: any `item` with `done` and `dueDate`. */
export default function DueCheckRow({ item, today, details = [], ...props }) {
  const { t, formatDate } = useI18n();
  const { done, dueDate } = item;
  const isOverdue = isPastDue(item, today);
  const dueText = dueDate === today ? t("tasks.dueToday") : dueDate && formatDate(dueDate);
  return (
    <CheckRow
      isDone={done}
      warning={isOverdue && t("tasks.overdueSince", { dueDate })}
      details={[!isOverdue && dueText, ...details]}
      {...props}
    />
  );
}
