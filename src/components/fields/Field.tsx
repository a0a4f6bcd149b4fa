import { Description } from 'heroui-native/description';
import { FieldError } from 'heroui-native/field-error';
import { Label } from 'heroui-native/label';
import { TextField } from 'heroui-native/text-field';
import { type PropsWithChildren, use, useEffect, useRef } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { ScrollIntoViewContext } from '../useScrollIntoView';

export interface FieldText {
  label: string;
  hint?: string;
}

/** Which value of a form a field edits. */
export interface FieldOf<Draft extends FieldValues, Value> {
  control: Control<Draft>;
  name: FieldPathByValue<Draft, Value>;
}

export interface WithError {
  error?: { message?: string };
}

/** A control under its label, with its error, or else its hint, beneath. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldText & WithError>) {
  return (
    <TextField isInvalid={error !== undefined} animation="disable-all">
      <Label>
        <Label.Text className="px-1 font-semibold text-sm">{label}</Label.Text>
      </Label>
      {children}
      <ErrorLine error={error} />
      {hint !== undefined && (
        <Description hideOnInvalid className="px-1">
          {hint}
        </Description>
      )}
    </TextField>
  );
}

/** Scrolls itself into view for each new error, also one with the same message. */
export function ErrorLine({ error }: WithError) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const line = useRef<View>(null);
  useEffect(() => scrollIntoView(line.current), [scrollIntoView, error]);

  return (
    <FieldError
      ref={line}
      isInvalid={error !== undefined}
      animation={false}
      role="alert"
      aria-live="polite"
      className="px-1"
    >
      {error?.message}
    </FieldError>
  );
}
