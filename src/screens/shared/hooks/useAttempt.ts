import { useToasts } from '@/components/overlays/useToasts';
import { explainFailure } from '@/lib/errors/failure';
import { ProRequired, Refusal } from '@/lib/errors/refusal';
import { recordError } from '@/services/errors/errorLog.service';
import { useApp } from '@/stores/useApp';
import { useProGate } from './useProGate';

interface AttemptOptions {
  /** What to say has failed, for anything but saving. */
  failure?: string;
  onRefusal?: (refusal: Refusal) => void;
}

/**
 * Runs something that the user asked for, and shows why if it fails: the paywall, the rule that it
 * broke, or what went wrong. Synchronous work has finished by the time this returns.
 */
export function useAttempt() {
  const app = useApp();
  const toasts = useToasts();
  const withPro = useProGate();

  function report(error: unknown, { failure = 'That wasn’t saved', onRefusal }: AttemptOptions) {
    if (error instanceof Refusal) {
      return onRefusal ? onRefusal(error) : toasts.show({ isError: true, title: error.message });
    }
    recordError(app, failure, error);
    return toasts.show({ isError: true, title: failure, detail: explainFailure(error) });
  }

  return async function attempt(
    action: () => unknown,
    options: AttemptOptions = {},
  ): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (error instanceof ProRequired) void withPro(error.feature, () => attempt(action, options));
      else void report(error, options);
    }
  };
}
