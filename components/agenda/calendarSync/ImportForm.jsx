import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { calendarUrlSchema, connectCalendar } from "../../../lib/agenda/calendarImport.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import Button from "../../ui/Button.jsx";
import TextField from "../../ui/TextField.jsx";

const INITIAL_VALUES = { url: "" };
const ERROR_FIELDS = {
  calendarUnreachable: "url",
  calendarHttpError: "url",
  notCalendar: "url",
  calendarMalformed: "url",
  calendarInvalidEvent: "url",
  calendarUnknownZone: "url",
  calendarTooComplex: "url",
  calendarTooLarge: "url",
  calendarTooManyOccurrences: "url",
};

export default function ImportForm() {
  const { t } = useI18n();
  const context = useAccount();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: calendarUrlSchema,
    errorFields: ERROR_FIELDS,
    onSubmit: (values) => connectCalendar(context, values),
  });
  useDiscardGuard(form);

  return (
    <>
      <TextField
        type="url"
        label={t("calendarSync.import.url")}
        hint={t("calendarSync.import.urlHint")}
        placeholder="https://"
        onSubmit={form.submit}
        {...form.getField("url")}
      />
      <Button
        icon="download-cloud"
        label={t("calendarSync.import.connect")}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
}
