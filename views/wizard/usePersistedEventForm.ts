import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { type UseFormReturn, useForm, useWatch } from "react-hook-form";
import { useSaveEvent } from "@/api/saveEvent";
import type { Event, EventInput } from "@/api/schema";
import type { EventForm } from "@/models/eventForm";
import { getWizardDraft, setWizardDraft } from "@/stores/wizardDraft";

export interface PersistedEventFormOptions {
  /** The key in stores/wizardDraft.ts until the event has an id. */
  storageKey: string;
  /** Read on the first render only. */
  initialValues: EventForm;
  /** The event that saving replaces. Without it, saving creates one. */
  editedEvent?: Event;
}

export interface PersistedEventForm {
  form: UseFormReturn<EventForm>;
  values: EventForm;
  /** The id of the edited event, or of the draft that this form has created. */
  eventId?: string;
  /** Whether `values` differ from the initial or last saved ones. */
  hasChanges: boolean;
  /** Whether the form started from unsaved input on this phone. */
  isRestored: boolean;
  discardChanges: () => void;
  /** Sends `input`, the parsed `values`. Repeating a failed call creates no second draft. */
  saveEvent: (input: EventInput, shouldPublish: boolean) => Promise<Event>;
}

/** A form whose input stays on the phone until the server has it. */
export const usePersistedEventForm = ({
  storageKey,
  initialValues,
  editedEvent,
}: PersistedEventFormOptions): PersistedEventForm => {
  const saveMutation = useSaveEvent();
  const [restoredDraft, setRestoredDraft] = useState(() => getWizardDraft(storageKey));
  const [creationId, setCreationId] = useState(restoredDraft?.creationId);
  const [eventId, setEventId] = useState(editedEvent?.id);
  const [savedValues, setSavedValues] = useState(initialValues);
  const form = useForm({ defaultValues: restoredDraft?.values ?? savedValues, mode: "onTouched" });
  const values = useWatch({ control: form.control }) as EventForm;

  const currentKey = eventId ?? storageKey;
  const hasChanges = JSON.stringify(values) !== JSON.stringify(savedValues);

  useEffect(() => {
    const isUnsaved = hasChanges || creationId !== undefined;
    setWizardDraft(currentKey, isUnsaved ? { values, creationId } : undefined);
  }, [currentKey, hasChanges, values, creationId]);

  const clearStoredDraft = (): void => {
    setWizardDraft(currentKey, undefined);
    setRestoredDraft(undefined);
    setCreationId(undefined);
  };

  const discardChanges = (): void => {
    clearStoredDraft();
    form.reset(savedValues);
  };

  const handleStored = (event: Event): void => {
    clearStoredDraft();
    setEventId(event.id);
    setSavedValues(values);
  };

  const saveEvent = (input: EventInput, shouldPublish: boolean): Promise<Event> => {
    const id = eventId ?? creationId ?? randomUUID();
    if (!eventId) {
      setCreationId(id);
    }
    return saveMutation.mutateAsync({
      input: { ...input, id },
      eventId,
      shouldPublish,
      onStored: handleStored,
    });
  };

  const isRestored = restoredDraft !== undefined && hasChanges;
  return { form, values, eventId, hasChanges, isRestored, discardChanges, saveEvent };
};
