import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A control under its label, with its error, or else its hint, beneath. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldText>) {
  return (
    <View className="gap-1.5">
      <Text variant="strong" className="px-1">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="detail" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ error }: { error?: string }) {
  if (error === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" tone="danger" className="px-1">
      {error}
    </Text>
  );
}
