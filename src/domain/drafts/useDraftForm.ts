import { useEffect, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";

import { useProfile } from "../session/sessionStore";
import { setDraft, useDraftStore } from "./draftStore";

interface DraftFormOptions<Values extends FieldValues, Output> {
  draftKey: string;
  /** JSON values only. Never a password or an SMS code. */
  defaultValues: Values;
  resolver: Resolver<Values, unknown, Output>;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  hasDraft: boolean;
  /** Call it after a successful save. */
  discardDraft: () => void;
}

/** A form whose changes survive session expiry and process death. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey,
  defaultValues,
  resolver,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const userId = useProfile().id;
  const hasDraft = useDraftStore((drafts) => drafts[draftKey] !== undefined);
  const [defaultJson] = useState(() => JSON.stringify(defaultValues));
  const [initialValues] = useState(() => ({
    ...defaultValues,
    ...useDraftStore.getState()[draftKey],
  }));
  const form = useForm({ resolver, defaultValues: initialValues as DefaultValues<Values> });
  const { subscribe } = form;

  useEffect(() => {
    let lastJson = JSON.stringify(initialValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        // The form also notifies without a change, which would restore a discarded draft.
        if (json === lastJson) return;
        lastJson = json;
        setDraft(userId, draftKey, json === defaultJson ? undefined : JSON.parse(json));
      },
    });
  }, [subscribe, userId, draftKey, defaultJson, initialValues]);

  return { form, hasDraft, discardDraft: () => setDraft(userId, draftKey, undefined) };
}
