import { type KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

const KEYS: Partial<Record<Role, string>> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

/** Props that press a control with its role's usual key, where react-native-web doesn't. */
export function keyPress(role: Role, onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDownCapture(event: KeyboardEvent): void {
      if (event.key !== KEYS[role] || event.target !== event.currentTarget) return;
      // Space would scroll the page too.
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
