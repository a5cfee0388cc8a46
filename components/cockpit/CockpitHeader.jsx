import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import SyncBadge from "../sync/SyncBadge.jsx";
import Avatar from "../ui/Avatar.jsx";
import Badge from "../ui/Badge.jsx";
import Row from "../ui/Row.jsx";
import TabHeader from "../ui/TabHeader.jsx";
import Touchable from "../ui/Touchable.jsx";

export default function CockpitHeader({ today }) {
  const { t, formatDate } = useI18n();
  const navigation = useNavigation();
  const { legalName } = useStore(selectBusiness);
  return (
    <TabHeader
      overline={t("cockpit.greeting")}
      title={legalName}
      action={
        <Touchable label={t("cockpit.settings")} onPress={() => navigation.navigate("Settings")}>
          <Avatar name={legalName} size={44} />
        </Touchable>
      }
    >
      <Row isWrapping>
        <Badge icon="calendar" label={formatDate(today, "EEEE d MMMM")} />
        <SyncBadge />
      </Row>
    </TabHeader>
  );
}
