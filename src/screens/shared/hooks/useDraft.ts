import { dequal } from 'dequal';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useToasts } from '@/components/overlays/toasts';
import type { Refusal } from '@/lib/errors/refusal';
import { useAttempt } from './useAttempt';

/** The props that tie a field to one value of a form. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export type DraftForm<Draft extends FieldValues> = ReturnType<typeof useDraft<Draft>>;

/**
 * A form over a service's draft. The rules are the service's alone: when saving is refused, the
 * message shows beside the field that the refusal names.
 */
export function useDraft<Draft extends FieldValues>(getInitial: () => Draft) {
  const [initial] = useState(getInitial);
  const attempt = useAttempt();
  const toasts = useToasts();
  const form = useForm<Draft>({ defaultValues: initial as DefaultValues<Draft> });
  const values = useWatch({ control: form.control }) as Draft;
  const { errors, defaultValues, isSubmitting } = useFormState({ control: form.control });

  function set<Name extends keyof Draft>(name: Name, value: Draft[Name]) {
    form.setValue(String(name) as Path<Draft>, value);
    form.clearErrors();
  }

  function showRefusal({ field, message }: Refusal) {
    if (field && field in values) form.setError(field as Path<Draft>, { message });
    else toasts.show({ isError: true, title: message });
  }

  return {
    values,
    set,
    isDirty: !dequal(values, defaultValues),
    isSubmitting,
    /** Makes `draft` the form's values, with nothing left to save. */
    reset: (draft: Draft) => form.reset(draft),

    bind: <Name extends keyof Draft>(name: Name): Binding<Draft[Name]> => ({
      value: values[name],
      onChange: (value) => set(name, value),
      error: errors[name]?.message as string | undefined,
    }),

    submit(save: (draft: Draft) => unknown) {
      form.clearErrors();
      return form.handleSubmit((draft) => attempt(() => save(draft), showRefusal))();
    },
  };
}
