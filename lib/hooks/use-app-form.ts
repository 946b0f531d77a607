import type { FieldErrors } from '@domain/field-errors';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as uuidv4 } from 'uuid';
import { toRequestFailure, type RequestFailure } from '@/api/http/request-failure';
import { draftChanged, draftDiscarded } from '@/lib/store/drafts-slice';
import { useAppRuntime } from './use-app';

interface AppFormOptions<Values> {
  /** Stores the input under this key until it is submitted, for example `note:<shift id>`. */
  draftKey?: string;
  /** Read once, at mount. Values must survive JSON. */
  defaultValues: Values;
  /** Stored with a draft even when unchanged, for defaults that depend on the current time. */
  pinnedFields?: (keyof Values & string)[];
  /** The early check, from `@domain`. The server's field errors appear in the same way. */
  validate?(values: Values): FieldErrors;
  /** A rejection keeps the input. `clientTempId` repeats only for a retry of the same values. */
  onSubmit(values: Values, clientTempId: string): Promise<unknown>;
}

export interface FormStatus {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failed submission that no field shows. */
  failure: RequestFailure | null;
  hasRestoredDraft: boolean;
  discardDraft(): void;
}

export type AppForm<Values extends FieldValues> = UseFormReturn<Values> & FormStatus;

function createResolver<Values extends FieldValues>(
  validate: AppFormOptions<Values>['validate'],
): Resolver<Values> {
  return (values) => {
    const errors = {};
    for (const [name, message] of Object.entries(validate?.(values) ?? {})) {
      if (message) set(errors, name, { type: 'validate', message });
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

// A draft holds only what was changed, so an old draft cannot undo somebody else's edit to another field.
export function pickChangedValues<Values extends FieldValues>(
  values: Values,
  defaultValues: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return JSON.parse(JSON.stringify(Object.fromEntries(changedEntries)));
}

/** A form whose input survives an error, a 401 and the app being killed. */
export function useAppForm<Values extends FieldValues>({
  draftKey,
  validate,
  onSubmit,
  ...options
}: AppFormOptions<Values>): AppForm<Values> {
  const { store } = useAppRuntime();
  const [defaultValues] = useState(options.defaultValues);
  const [pinnedFields] = useState(options.pinnedFields);
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draftKey ? store.getState().drafts.valuesByKey[draftKey] : undefined,
  );
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  const isSubmittingRef = useRef(false);
  const lastAttemptRef = useRef<{ serializedValues: string; clientTempId: string } | null>(null);
  const form = useForm<Values>({
    defaultValues: { ...defaultValues, ...restoredDraft } as DefaultValues<Values>,
    resolver: createResolver(validate),
  });

  useEffect(() => {
    if (!draftKey) return;
    return form.subscribe({
      formState: { values: true },
      callback({ values, name }) {
        // Only an edit names a field; a submission or a reset does not.
        if (!name) return;
        const changedValues = pickChangedValues(values, defaultValues);
        const pinnedValues = Object.fromEntries(
          (pinnedFields ?? []).map((field) => [field, values[field]]),
        );
        store.dispatch(
          Object.keys(changedValues).length > 0
            ? draftChanged({ key: draftKey, values: { ...pinnedValues, ...changedValues } })
            : draftDiscarded(draftKey),
        );
      },
    });
  }, [form, store, draftKey, defaultValues, pinnedFields]);

  function clearStoredDraft(): void {
    if (draftKey) store.dispatch(draftDiscarded(draftKey));
    setRestoredDraft(undefined);
  }

  function showFailure(requestFailure: RequestFailure): void {
    const fieldErrors = Object.entries(requestFailure.fieldErrors ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setFailure(requestFailure);
  }

  async function submitValues(values: Values): Promise<void> {
    const serializedValues = JSON.stringify(values);
    if (lastAttemptRef.current?.serializedValues !== serializedValues)
      lastAttemptRef.current = { serializedValues, clientTempId: uuidv4() };
    await onSubmit(values, lastAttemptRef.current.clientTempId);
    lastAttemptRef.current = null;
    clearStoredDraft();
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setFailure(null);
    try {
      await form.handleSubmit(submitValues)();
    } catch (error) {
      showFailure(toRequestFailure(error));
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    ...form,
    submit,
    isSubmitting,
    failure,
    hasRestoredDraft: restoredDraft !== undefined,
    discardDraft() {
      form.reset(defaultValues);
      clearStoredDraft();
    },
  };
}
