import { useI18n } from "../../hooks/useI18n.js";
import { formatSubject } from "../../lib/sync/subjects.js";
import Badge from "../ui/Badge.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";

function RequestRow({ request: { action, subject, attempts, errorCode } }) {
  const i18n = useI18n();
  const { t, describeError } = i18n;
  const title = formatSubject(i18n, subject);
  if (!errorCode) return <ListRow title={title} subtitle={t(`sync.actions.${action}`)} />;
  return (
    <ListRow
      title={title}
      subtitle={t(`sync.failures.${action}`, { reason: describeError({ code: errorCode }) })}
      trailing={<Badge tone="red" label={t("sync.attempts", { count: attempts })} />}
    />
  );
}

/** Lists `requests`, the first of `totalCount` requests that the server has not acknowledged. */
export default function RequestList({ title, hint, requests, totalCount }) {
  const { t } = useI18n();
  if (requests.length === 0) return null;
  const hiddenCount = totalCount - requests.length;
  return (
    <Section title={title}>
      {hint && <Text color="muted">{hint}</Text>}
      <RowGroup>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && <Text color="muted">{t("sync.more", { count: hiddenCount })}</Text>}
    </Section>
  );
}
