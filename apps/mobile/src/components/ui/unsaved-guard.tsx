import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionSheet } from './question-sheet';

/** Asks before its screen is left by any way: the header, a swipe or Android's back button. */
export function UnsavedGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setExit(data.action));

  return (
    <QuestionSheet
      isOpen={exit !== undefined}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      keepLabel={t('unsaved.keep')}
      onConfirm={() => {
        setExit(undefined);
        if (exit) navigation.dispatch(exit);
      }}
      onClose={() => setExit(undefined)}
    />
  );
}
