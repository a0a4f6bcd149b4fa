import { useEffect } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useWatch } from 'react-hook-form';
import { useToasts } from '@/components/overlays/useToasts';
import type { Refusal } from '@/lib/errors/refusal';
import { useRevision } from '@/stores/useRead';
import { useAttempt } from './useAttempt';

/**
 * A form's Save. The rules are the service's alone: when it refuses, the message shows beside the
 * field that it names, until the form or the data changes.
 */
export function useSubmit<Draft extends FieldValues>(
  { control, handleSubmit, setError, clearErrors }: UseFormReturn<Draft>,
  save: (draft: Draft) => unknown,
) {
  const attempt = useAttempt();
  const toasts = useToasts();
  const values = useWatch({ control });
  const revision = useRevision();
  useEffect(() => clearErrors(), [clearErrors, values, revision]);

  const isField = (name?: string): name is Path<Draft> => name !== undefined && name in values;

  function onRefusal({ field, message }: Refusal) {
    if (isField(field)) setError(field, { message }, { shouldFocus: true });
    else void toasts.show({ isError: true, title: message });
  }

  return () => handleSubmit((draft) => attempt(() => save(draft), { onRefusal }))();
}
