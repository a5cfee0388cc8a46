import { View } from "react-native";

import ExportButtons from "../../../components/sops/ExportButtons.jsx";
import GallerySection from "../../../components/sops/GallerySection.jsx";
import SopActions from "../../../components/sops/SopActions.jsx";
import StepCard from "../../../components/sops/StepCard.jsx";
import DeletedRowScreen from "../../../components/ui/DeletedRowScreen.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { getSopTitle, getUpdateLabel } from "../../../lib/sops/labels.js";
import { listWrittenSteps } from "../../../lib/sops/selectors.js";
import { selectRow } from "../../../lib/store/selectors.js";

/** The reading view of `{ sopId }`. */
export default function SopScreen({ navigation, route }) {
  const { sopId } = route.params;
  const { t } = useI18n();
  const sop = useStore(selectRow, "sops", sopId);
  const business = useStore(selectBusiness);

  if (!sop) return <DeletedRowScreen title={t("sops.name")} />;

  return (
    <Screen>
      <StackHeader
        title={t("sops.name")}
        action={
          <IconButton
            icon="edit-2"
            label={t("common.edit")}
            onPress={() => navigation.navigate("SopEditor", { sopId })}
          />
        }
      />
      <ScrollBody maxWidth={MAX_FORM_WIDTH} footer={<ExportButtons sopId={sopId} />}>
        <View>
          <Text variant="pageTitle" role="heading">
            {getSopTitle(t, sop)}
          </Text>
          <Text color="muted">{getUpdateLabel(t, sop, business)}</Text>
        </View>
        {listWrittenSteps(sop).map((step, index) => (
          <StepCard key={step.id} step={step} index={index} />
        ))}
        <GallerySection sopId={sopId} />
        <SopActions
          sop={sop}
          onDuplicated={(copy) => navigation.replace("Sop", { sopId: copy.id })}
          onDeleted={navigation.goBack}
        />
      </ScrollBody>
    </Screen>
  );
}
