import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useSopEditor } from "../../hooks/useSopEditor.js";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import FormBody from "../ui/FormBody.jsx";
import IconButton from "../ui/IconButton.jsx";
import Row from "../ui/Row.jsx";
import StackHeader from "../ui/StackHeader.jsx";
import FormatToolbar from "./FormatToolbar.jsx";
import GallerySection from "./GallerySection.jsx";
import StepEditor from "./StepEditor.jsx";
import TitleField from "./TitleField.jsx";

/** `onDone({ isStored })` follows the last save. A new SOP that is left blank is not stored. */
export default function SopEditor({ sopId, isNew, onDone, onExternalChange }) {
  const { t, describeError } = useI18n();
  const { session, draft, flush, ensureStored, saveError } = useSopEditor(sopId, onExternalChange);
  const [activeField, setActiveField] = useState(null);
  const [addedStepId, setAddedStepId] = useState(null);
  const { steps } = draft.body;

  async function handleDone() {
    await flush();
    onDone({ isStored: session.isStored() });
  }

  return (
    <>
      <StackHeader title={t(isNew ? "sops.new" : "sops.edit")}>
        {saveError && (
          <Banner
            tone="red"
            icon="alert-triangle"
            message={t("sops.notSaved", { reason: describeError(saveError) })}
          />
        )}
      </StackHeader>
      <FormBody
        footer={
          <Row isSpread>
            <FormatToolbar field={activeField} />
            <IconButton
              variant="primary"
              icon="check"
              label={t("common.done")}
              onPress={handleDone}
            />
          </Row>
        }
      >
        <TitleField
          label={t("sops.titleField")}
          placeholder={t("sops.titlePlaceholder")}
          hint={t("sops.autosaveHint")}
          value={draft.title}
          autoFocus={isNew}
          onChange={session.setTitle}
          onFocus={() => setActiveField(null)}
        />
        {steps.map((step, index) => (
          <StepEditor
            key={step.id}
            session={session}
            step={step}
            index={index}
            stepCount={steps.length}
            autoFocus={step.id === addedStepId}
            onActivate={setActiveField}
          />
        ))}
        <Button
          variant="outline"
          icon="plus"
          label={t("sops.step.add")}
          onPress={() => setAddedStepId(session.addStep())}
        />
        <GallerySection sopId={sopId} onBeforeAdd={ensureStored} />
      </FormBody>
    </>
  );
}
