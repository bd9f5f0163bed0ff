import type { EventForm } from "@/models/eventForm";
import { createPersistedStore } from "./persistedStore";

/** The input of an Event Wizard that the server does not have yet. */
interface WizardDraft {
  values: EventForm;
  /** The id sent in a creation whose response never came. A retry sends it again. */
  creationId?: string;
}

/** A key is "new", "duplicate:<id of the source event>" or the id of the edited event. */
const useWizardDraftStore = createPersistedStore<{
  drafts: Record<string, WizardDraft | undefined>;
}>({
  name: "wizardDraft",
  version: 1,
  scope: "account",
  initialState: { drafts: {} },
});

export const getWizardDraft = (key: string): WizardDraft | undefined =>
  useWizardDraftStore.getState().drafts[key];

/** Stores `draft` under `key`; undefined deletes it. */
export const setWizardDraft = (key: string, draft: WizardDraft | undefined): void => {
  useWizardDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
};
