import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import ContactField from "../../contacts/ContactField.jsx";
import MissionField from "../../missions/MissionField.jsx";
import Button from "../../ui/Button.jsx";
import Columns from "../../ui/Columns.jsx";

/** The event's client and mission. Choosing a mission also chooses its client. */
export default function LinkFields({ form }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { store } = useAccount();
  const contact = useStore(selectRow, "contacts", form.values.contactId);
  const mission = useStore(selectRow, "missions", form.values.missionId);
  const hasContact = Boolean(contact) && !contact.deletedAt;

  function handleContactChange(contactId) {
    form.setValues({ contactId, missionId: mission?.contactId === contactId ? mission.id : null });
  }

  function handleMissionChange(missionId) {
    const { contactId } = selectRow(store.getState(), "missions", missionId) ?? form.values;
    form.setValues({ contactId, missionId });
  }

  return (
    <>
      <ContactField isOptional value={form.values.contactId} onChange={handleContactChange} />
      <MissionField isOptional value={form.values.missionId} onChange={handleMissionChange} />
      {(hasContact || mission) && (
        <Columns>
          {hasContact && (
            <Button
              variant="outline"
              label={t("agenda.form.openContact")}
              onPress={() => navigation.push("Contact", { contactId: contact.id })}
            />
          )}
          {mission && (
            <Button
              variant="outline"
              label={t("agenda.form.openMission")}
              onPress={() => navigation.push("Mission", { missionId: mission.id })}
            />
          )}
        </Columns>
      )}
    </>
  );
}
