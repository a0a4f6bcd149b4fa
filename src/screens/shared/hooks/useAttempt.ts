import { useToasts } from '@/components/overlays/toasts';
import { ProRequired, Refusal } from '@/lib/errors/refusal';
import { usePaywall } from '@/screens/app/pro/hooks/usePaywall';

/**
 * Runs something that the user asked for, and shows why if it fails: the paywall, the rule that it
 * broke, or that it could not be saved. Synchronous work has finished by the time this returns.
 */
export function useAttempt() {
  const toasts = useToasts();
  const openPaywall = usePaywall();

  return async function attempt(action: () => unknown, onRefusal?: (refusal: Refusal) => void) {
    try {
      await action();
    } catch (error) {
      if (error instanceof ProRequired) {
        openPaywall(error.feature);
      } else if (!(error instanceof Refusal)) {
        const detail = 'Check that your phone has free space, then try again.';
        toasts.show({ isError: true, title: 'That wasn’t saved', detail });
      } else if (onRefusal) {
        onRefusal(error);
      } else {
        toasts.show({ isError: true, title: error.message });
      }
    }
  };
}
