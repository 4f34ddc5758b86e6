import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { leaveScreen } from '@/lib/navigation';

import { IconButton, type IconButtonLook } from './icon-button';

interface Props {
  look?: IconButtonLook;
  onPress?: () => void;
}

/**
 * The way back, which Android's own button takes too. Left alone, that would close the app from a
 * screen opened by a link, and leave a form of several steps instead of going back one.
 */
export function BackButton({ look, onPress = leaveScreen }: Props): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => watch.remove();
  }, [isFocused, onPress]);

  return <IconButton look={look} icon="chevron-back" label={t('common.back')} onPress={onPress} />;
}
