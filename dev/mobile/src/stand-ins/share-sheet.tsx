import { type ReactNode } from 'react';
import { create } from 'zustand';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const useShared = create(() => ({ isOpen: false, title: '', text: '' }));

export async function shareByCopying(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    useShared.setState({ isOpen: true, title: 'Copied to your clipboard', text });
  } catch {
    useShared.setState({ isOpen: true, title: 'Select this text to copy it', text });
  }
}

/** Plays the phone's share sheet, showing what it would be given. */
export function ShareSheet(): ReactNode {
  const { isOpen, title, text } = useShared();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => useShared.setState({ isOpen: false })}>
      <Text selectable color="inkSoft">
        {text}
      </Text>
    </Sheet>
  );
}
