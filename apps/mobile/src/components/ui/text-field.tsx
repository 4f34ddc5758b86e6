import { type ReactNode, use, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/lib/use-announcement';
import { radii, sizes, space, themedStyles, typeScale, useColors } from '@/theme';

import { Column, Row } from './stack';
import { Text } from './text';
import { TextGrowth } from './text-growth';

// Any larger, and a mobile number wouldn't fit on the narrowest phone.
const MOST_GROWTH = 1.75;

interface Props extends TextInputProps {
  label: string;
  /** Fixed text before what is typed, such as +91. */
  prefix?: string;
  hint?: string;
  error?: string;
  /** For the one figure that a screen asks for. It is already as large as large text. */
  large?: boolean;
}

export function TextField({
  label,
  prefix,
  hint,
  error,
  large,
  onBlur,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const growth = use(TextGrowth);
  const maxFontSizeMultiplier = large ? 1 : Math.min(growth, MOST_GROWTH);

  return (
    <Column gap="sm">
      <Text type="eyebrow" color="inkSoft" aria-hidden>
        {label}
      </Text>
      <Row
        gap="sm"
        style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.wrong]}
      >
        {prefix && (
          <Text type={large ? 'hero' : 'lead'} maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inkSoft}
          selectionColor={colors.action}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          // iOS then scrolls the form to follow the cursor as a long text grows.
          scrollEnabled={!input.multiline}
          {...input}
          style={[styles.input, large && styles.large, input.multiline && styles.tall, input.style]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text type="small" color="inkSoft">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text type="smallStrong" color="bad" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a react-hook-form field. The form's own error comes before `error`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: FormProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    paddingHorizontal: space.lg,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.ink },
  wrong: { borderColor: colors.bad },
  // The box's border shows focus, in place of the browser's ring.
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Spaced out, so that a decimal point can't be missed.
  large: { ...typeScale.hero, letterSpacing: 1, minHeight: sizes.control + space.xl },
  tall: { minHeight: sizes.emblem, paddingVertical: space.md, textAlignVertical: 'top' },
}));
