import { dequal } from "dequal";

import { assertRule } from "../../functions/domain/errors.js";
import { moveItem } from "../collections.js";
import { createObservable } from "../observable.js";
import { saveSop } from "./commands.js";
import { MAX_STEP_COUNT } from "./schemas.js";

/** Holds the version of the SOP `sopId` that one editor shows. `draft` emits at each change. */
export function createEditorSession(context, sopId) {
  const getStoredSop = () => context.store.getState().sops.get(sopId);
  const createStep = () => ({ id: context.services.random.createId(), title: "", blocks: [] });
  const draft = createObservable(
    getStoredSop() ?? { id: sopId, title: "", body: { steps: [createStep()] } },
  );
  let savedVersion = draft.getState().updatedAt;

  const getSteps = () => draft.getState().body.steps;

  // The native editor also reports its content when it mounts, which must not count as an edit.
  function updateDraft(fields) {
    const nextDraft = { ...draft.getState(), ...fields };
    if (!dequal(nextDraft, draft.getState())) draft.setState(nextDraft);
  }

  const setSteps = (steps) => updateDraft({ body: { ...draft.getState().body, steps } });

  return {
    draft,
    isStored: () => Boolean(getStoredSop()),
    isOutdated: () => Boolean(getStoredSop()) && getStoredSop().updatedAt !== savedVersion,
    setTitle: (title) => updateDraft({ title }),
    removeStep: (stepId) => setSteps(getSteps().filter(({ id }) => id !== stepId)),
    moveStep: (fromIndex, toIndex) => setSteps(moveItem(getSteps(), fromIndex, toIndex)),
    updateStep: (stepId, fields) =>
      setSteps(getSteps().map((step) => (step.id === stepId ? { ...step, ...fields } : step))),

    /** Appends a blank step and returns its id. */
    addStep() {
      assertRule(getSteps().length < MAX_STEP_COUNT, "sopStepLimit", { max: MAX_STEP_COUNT });
      const step = createStep();
      setSteps([...getSteps(), step]);
      return step.id;
    },

    async save() {
      savedVersion = (await saveSop(context, draft.getState())).updatedAt;
    },
  };
}
