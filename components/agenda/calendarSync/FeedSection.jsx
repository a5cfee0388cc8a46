import { useAction } from "../../../hooks/useAction.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { changeFeed, getFeedUrl, selectFeed } from "../../../lib/agenda/feed.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";
import Button from "../../ui/Button.jsx";
import Card from "../../ui/Card.jsx";
import Field from "../../ui/Field.jsx";
import Section from "../../ui/Section.jsx";
import SwitchField from "../../ui/SwitchField.jsx";
import Text from "../../ui/Text.jsx";

export default function FeedSection() {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const feed = useStore(selectFeed);
  const url = feed && getFeedUrl(context.services, feed);

  /** Applies "renew" or "revoke", after which the current address stops working. */
  async function invalidateUrl(action) {
    const isConfirmed = await confirm({
      title: t(`calendarSync.feed.${action}.title`),
      message: t(`calendarSync.feed.${action}.message`),
      confirmLabel: t(`calendarSync.feed.${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await changeFeed(context, action);
    showMessage(t(`calendarSync.feed.${action}.done`));
  }

  const toggle = useAction((isOn) =>
    isOn ? changeFeed(context, "enable") : invalidateUrl("revoke"),
  );

  return (
    <Section title={t("calendarSync.feed.title")}>
      <Card>
        <SwitchField
          icon="upload-cloud"
          label={t("calendarSync.feed.enable")}
          hint={t(toggle.isRunning ? "calendarSync.feed.updating" : "calendarSync.feed.enableHint")}
          value={Boolean(feed)}
          onChange={toggle.run}
        />
        {feed && (
          <>
            <SwitchField
              icon="eye"
              label={t("calendarSync.feed.titles")}
              hint={t("calendarSync.feed.titlesHint")}
              value={feed.hasTitles}
              onChange={(hasTitles) => changeFeed(context, hasTitles ? "showTitles" : "hideTitles")}
            />
            <Field label={t("calendarSync.feed.url")} hint={t("calendarSync.feed.urlHint")}>
              <Text selectable>{url}</Text>
            </Field>
            <Button
              icon="share"
              label={t("calendarSync.feed.share")}
              onPress={() => context.services.sharing.shareText(url)}
            />
            <Button
              variant="outline"
              icon="refresh-cw"
              label={t("calendarSync.feed.renew.label")}
              onPress={() => invalidateUrl("renew")}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
