import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_CHANGES, useConfirm } from '@/components/overlays/confirm';

/** Asks before a screen with unsaved changes closes. Returns a way to leave without being asked. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDone.current || (await confirm(DISCARD_CHANGES))) navigation.dispatch(data.action);
  });

  return function leave(navigate?: () => void) {
    isDone.current = true;
    (navigate ?? navigation.goBack)();
  };
}
