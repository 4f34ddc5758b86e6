import { focusManager } from '@tanstack/react-query';
import { type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

import { allowPushes, usePhoneSettings } from './push';

const close = (): void => usePhoneSettings.setState({ isOpen: false });

async function allow(): Promise<void> {
  await allowPushes();
  close();
  // As when a real app comes back to the front.
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

/** Plays the app's page in the phone's settings. */
export function SettingsSheet(): ReactNode {
  const { isOpen } = usePhoneSettings();
  return (
    <Sheet isOpen={isOpen} title="Test phone settings" onClose={close}>
      <Button look="quiet" label="Allow notifications" onPress={allow} />
    </Sheet>
  );
}
