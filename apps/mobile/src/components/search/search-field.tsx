import { MAX_QUERY_LENGTH } from '@aaiye/schemas/search';
import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { TextGrowth } from '@/components/ui/text-growth';
import { searchFor, typeQuery, useSearchStore } from '@/store/search';
import { radii, sizes, space, themedStyles, typeScale, useColors } from '@/theme';

export function SearchField({ isBusy }: { isBusy: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const growth = use(TextGrowth);
  const input = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);
  const { typed, focus } = useSearchStore();
  const isShowing = useIsFocused();

  useEffect(() => {
    if (!focus || !isShowing) return;
    // A field can take the keyboard only once its tab has been drawn.
    const frame = requestAnimationFrame(() => {
      input.current?.focus();
      useSearchStore.setState({ focus: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [focus, isShowing]);

  return (
    <Row grow gap="sm" style={[styles.box, isEditing && styles.editing]}>
      {isBusy ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />
      ) : (
        <Icon name="search" color="inkSoft" />
      )}
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={typeQuery}
        onSubmitEditing={() => searchFor(typed)}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        // A phone's dictionary would turn the names of dishes into English words.
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        placeholderTextColor={colors.inkSoft}
        selectionColor={colors.action}
        maxFontSizeMultiplier={growth}
        style={styles.input}
      />
      {typed !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clearText')}
          onPress={() => {
            searchFor('');
            input.current?.focus();
          }}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    paddingLeft: space.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  editing: { borderColor: colors.ink },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
