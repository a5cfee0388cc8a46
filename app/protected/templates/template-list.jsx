import TemplateRow from "../../../components/templates/TemplateRow.jsx";
import Button from "../../../components/ui/Button.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectTemplates } from "../../../lib/templates/selectors.js";

export default function TemplateListScreen({ navigation }) {
  const { t } = useI18n();
  const templates = useStore(selectTemplates);
  const openEditor = (templateId) => navigation.navigate("Template", { templateId });

  return (
    <Screen>
      <StackHeader title={t("templates.title")} />
      <ItemList
        isGrouped
        items={templates}
        renderItem={(template) => (
          <TemplateRow template={template} onPress={() => openEditor(template.id)} />
        )}
        emptyState={
          <EmptyState
            icon="layout"
            title={t("templates.empty.title")}
            message={t("templates.empty.message")}
          >
            <Button icon="plus" label={t("templates.new")} onPress={() => openEditor()} />
          </EmptyState>
        }
      />
      {templates.length > 0 && (
        <FloatingButton label={t("templates.new")} onPress={() => openEditor()} />
      )}
    </Screen>
  );
}
