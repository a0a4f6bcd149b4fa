import { PRO_REASONS, type ProFeature } from '@/lib/pro/features';

/** A request that breaks a rule. The message is written for the user. */
export class Refusal extends Error {
  /** The form field to show the message beside. */
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** A request that the free plan does not cover. Screens answer it with the paywall. */
export class ProRequired extends Error {
  readonly feature: ProFeature;

  constructor(feature: ProFeature) {
    super(`Awhile Pro is needed for: ${feature}`);
    this.feature = feature;
  }
}

/** Why an action was refused, or null if it went through. */
export function causeOfRefusal(action: () => void): string | null {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof ProRequired) return PRO_REASONS[error.feature];
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}
