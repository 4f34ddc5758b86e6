import { CODE_LENGTH } from '@aaiye/schemas/auth';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { radii, sizes, space, themedStyles } from '@/theme';

interface Props {
  value: string;
  error?: string;
  onChange: (digits: string) => void;
}

export function CodeEntry({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm">
      <CodeField
        aria-label={t('signIn.codeLabel')}
        value={value}
        // The field takes letters, and a pasted code may come with spaces or words around it.
        maxLength={undefined}
        onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        cellCount={CODE_LENGTH}
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, Boolean(error) && styles.wrong, isFocused && styles.focused]}
          >
            <Text type="title" maxFontSizeMultiplier={1.4}>
              {symbol}
            </Text>
          </View>
        )}
      />
      {error && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { gap: space.sm },
  // The cells draw the digits, over which the input lies unseen.
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.ink },
  wrong: { borderColor: colors.bad },
}));
