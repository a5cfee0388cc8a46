import { getFocusedRouteNameFromRoute, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { createEvent, deleteEvent, SCOPES, updateEvent } from "../lib/agenda/commands.js";
import { eventSchema, hasRecurrenceChanged } from "../lib/agenda/eventForm.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useDiscardGuard } from "./useDiscardGuard.js";
import { useForm } from "./useForm.js";
import { useI18n } from "./useI18n.js";

const SERIES_SCOPES = SCOPES.filter((scope) => scope !== "occurrence");

/** Returns the event `form`, `handleDelete`, and the props of `ScopeDialog` while it is needed. */
export function useEventEditor(occurrence, initialValues) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const [scopeQuestion, setScopeQuestion] = useState(null);
  const isClosingRef = useRef(false);
  const { eventId, start, rrule, title } = occurrence ?? {};

  async function askScope(action, scopes) {
    const scope = await new Promise((onAnswer) => setScopeQuestion({ action, scopes, onAnswer }));
    setScopeQuestion(null);
    return scope;
  }

  /** When the editor closes onto the agenda, the agenda moves to the optional `date`. */
  function closeEditor(messageKey, date) {
    isClosingRef.current = true;
    showMessage(t(messageKey));
    const { routes, index } = navigation.getState();
    if (date && getFocusedRouteNameFromRoute(routes[index - 1]) === "Agenda") {
      navigation.popTo("Tabs", { screen: "Agenda", params: { date } });
    } else {
      navigation.goBack();
    }
  }

  const form = useForm({
    initialValues,
    schema: eventSchema,
    errorFields: {
      endBeforeStart: "endTime",
      timeSkipped: "startTime",
      recurrenceEndsBeforeStart: "repeat.untilDate",
    },
    async onSubmit(values) {
      if (!occurrence) {
        await createEvent(context, values);
      } else if (form.isDirty) {
        const scopes = hasRecurrenceChanged(initialValues, values) ? SERIES_SCOPES : SCOPES;
        const scope = rrule ? await askScope("update", scopes) : "all";
        if (!scope) return;
        await updateEvent(context, { eventId, start, scope, values });
      }
      const isMoved = values.startDate !== initialValues.startDate;
      closeEditor("agenda.saved", isMoved ? values.startDate : undefined);
    },
  });
  useDiscardGuard({ isDirty: form.isDirty, isSubmitting: () => isClosingRef.current });

  async function askDeletionScope() {
    if (rrule) return askScope("delete", SCOPES);
    const isConfirmed = await confirm({
      title: t("agenda.deleteTitle"),
      message: t("agenda.deleteMessage", { title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    return isConfirmed ? "all" : null;
  }

  async function handleDelete() {
    const scope = await askDeletionScope();
    if (!scope) return;
    await deleteEvent(context, { eventId, start, scope });
    closeEditor("agenda.deleted");
  }

  return { form, scopeQuestion, handleDelete };
}
