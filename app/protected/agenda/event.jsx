import { useMemo } from "react";

import EventEditor from "../../../components/agenda/editor/EventEditor.jsx";
import ImportedEventDetails from "../../../components/agenda/ImportedEventDetails.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import {
  getDefaultStart,
  getEventValues,
  getNewEventValues,
} from "../../../lib/agenda/eventForm.js";
import { selectOccurrence } from "../../../lib/agenda/selectors.js";
import { selectTimeZone } from "../../../lib/business/selectors.js";
import { selectReminderSettings } from "../../../lib/reminders/settings.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";

function readEditorProps({ store, services }, { eventId, start, date, contactId, missionId } = {}) {
  const state = store.getState();
  if (eventId) {
    const occurrence = selectOccurrence(state, eventId, start);
    return { occurrence, initialValues: occurrence && getEventValues(occurrence) };
  }
  const timeZone = selectTimeZone(state);
  return {
    initialValues: getNewEventValues({
      start: start ?? getDefaultStart({ date, now: services.clock.getNow(), timeZone }),
      reminderMinutes: selectReminderSettings(state).timedMinutes,
      timeZone,
      contactId,
      missionId,
    }),
  };
}

/**
 * Opens the occurrence `{ eventId, start }` of `route.params`. Without `eventId`, creates an event
 * from the optional `start`, `date`, `contactId` and `missionId`.
 */
export default function EventScreen({ route: { params } }) {
  const { t, describeError } = useI18n();
  const context = useAccount();
  // Read once per route, so that a sync does not replace what the user is typing.
  const { occurrence, initialValues } = useMemo(
    () => readEditorProps(context, params),
    [context, params],
  );

  if (initialValues && !occurrence?.externalId) {
    return (
      <EventEditor
        key={JSON.stringify(params)}
        occurrence={occurrence}
        initialValues={initialValues}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t("agenda.event")} />
      {occurrence ? (
        <ImportedEventDetails occurrence={occurrence} />
      ) : (
        <EmptyState
          icon="calendar"
          title={t("agenda.missingTitle")}
          message={describeError({ code: "eventMissing" })}
        />
      )}
    </Screen>
  );
}
