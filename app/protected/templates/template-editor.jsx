import { dequal } from "dequal";
import { useState } from "react";

import AccentField from "../../../components/templates/AccentField.jsx";
import LogoField from "../../../components/templates/LogoField.jsx";
import TemplatePreview from "../../../components/templates/TemplatePreview.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import ChoiceField from "../../../components/ui/ChoiceField.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import SwitchField from "../../../components/ui/SwitchField.jsx";
import TextField from "../../../components/ui/TextField.jsx";
import { DEFAULT_TEMPLATE } from "../../../functions/domain/snapshot.js";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { deleteTemplate, saveTemplate } from "../../../lib/templates/commands.js";
import { LINE_LAYOUTS, templateSchema } from "../../../lib/templates/schemas.js";
import { selectDefaultTemplate, selectLogoSource } from "../../../lib/templates/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

function buildInitialValues(state, templateId, t) {
  const { name, layout, accentHex, footerText } =
    state.templates.get(templateId) ?? DEFAULT_TEMPLATE;
  const defaultTemplate = selectDefaultTemplate(state);
  return {
    name: name ?? t("templates.defaultName", { position: state.templates.rows.length + 1 }),
    layout,
    accentHex,
    footerText,
    logo: selectLogoSource(state, templateId),
    isDefault: !defaultTemplate || defaultTemplate.id === templateId,
  };
}

/** Edits `{ templateId }`, or creates a template without it. */
export default function TemplateEditorScreen({ navigation, route }) {
  const templateId = route.params?.templateId;
  const { t, buildOptions } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const [initialValues] = useState(() =>
    buildInitialValues(context.store.getState(), templateId, t),
  );
  const form = useForm({
    initialValues,
    schema: templateSchema,
    async onSubmit(values) {
      const logo = dequal(values.logo, initialValues.logo) ? undefined : values.logo;
      await saveTemplate(context, { ...values, logo, id: templateId });
      showMessage(t("templates.saved"));
      navigation.goBack();
    },
  });
  const isDeleted = () =>
    Boolean(templateId) && !context.store.getState().templates.get(templateId);
  useDiscardGuard({ ...form, isSubmitting: () => form.isSubmitting() || isDeleted() });

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("templates.delete.title"),
      message: t("templates.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTemplate(context, templateId);
    showMessage(t("templates.delete.done"));
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={templateId ? initialValues.name : t("templates.new")}
        action={
          templateId && (
            <IconButton
              icon="trash-2"
              label={t("templates.delete.action")}
              onPress={handleDelete}
            />
          )
        }
      />
      <FormBody footer={<Button label={t("common.save")} onPress={form.submit} />}>
        <Card>
          <LogoField {...form.getField("logo")} />
          <ChoiceField
            label={t("templates.layout")}
            options={buildOptions("templates.layouts", LINE_LAYOUTS)}
            {...form.getField("layout")}
          />
          <AccentField {...form.getField("accentHex")} />
        </Card>
        <TemplatePreview values={form.values} />
        <Card>
          <TextField
            type="multiline"
            label={t("templates.footer")}
            hint={t("templates.footerHint")}
            {...form.getField("footerText")}
          />
          <TextField label={t("templates.name")} {...form.getField("name")} />
          {!initialValues.isDefault && (
            <SwitchField
              label={t("templates.makeDefault")}
              hint={t("templates.makeDefaultHint")}
              {...form.getField("isDefault")}
            />
          )}
        </Card>
      </FormBody>
    </Screen>
  );
}
