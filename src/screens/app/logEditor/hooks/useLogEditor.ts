import { useState } from 'react';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { getItem } from '@/services/item.service';
import { getLogDraft, newLogDraft, saveLogDraft } from '@/services/logDraft.service';
import { useApp } from '@/stores/useApp';
import type { StackParams } from '@/types/navigation.types';

export function useLogEditor(params: StackParams['LogEditor']) {
  const app = useApp();
  const { remove } = useLogActions();
  const form = useDraft(() =>
    'logId' in params ? getLogDraft(app, params.logId) : newLogDraft(app, params.itemId, params.at),
  );
  const [item] = useState(() => getItem(app, form.values.itemId));
  const leave = useLeaveGuard(form.isDirty);

  const save = () =>
    form.submit(async (draft) => {
      await saveLogDraft(app, draft);
      leave();
    });

  return { item, form, save, remove: (logId: string) => remove(logId, leave) };
}
