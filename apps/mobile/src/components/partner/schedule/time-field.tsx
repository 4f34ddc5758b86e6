import { formatTime } from '@aaiye/rules/format';
import { readingsOfTime } from '@aaiye/rules/typed-time';
import { type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';

import { errorOf, typedTime } from './draft';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  showsError: boolean;
  onChange: (typed: string) => void;
  onSubmit?: () => void;
}

/** Takes a time as people type it. Where that could be am or pm, it offers both. */
export function TimeField({
  label,
  placeholder,
  value,
  showsError,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const readings = readingsOfTime(value).map(formatTime);
  const [first, second] = readings;

  return (
    <Column gap="sm">
      <TextField
        label={label}
        placeholder={placeholder}
        value={value}
        error={showsError ? errorOf(typedTime, value) : undefined}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={onChange}
        onBlur={() => first && !second && first !== value && onChange(first)}
        onSubmitEditing={onSubmit}
      />
      {second && (
        <Row gap="xxs" wrap>
          {readings.map((reading) => (
            <Chip
              key={reading}
              look="tinted"
              label={reading.slice(-2)}
              spokenLabel={reading}
              onPress={() => onChange(reading)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
