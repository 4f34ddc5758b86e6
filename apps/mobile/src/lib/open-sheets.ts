import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

const closers = new Set<() => void>();

export function useOpenSheet(isOpen: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    const closer = (): void => close();
    closers.add(closer);
    return () => void closers.delete(closer);
  }, [isOpen]);
}

/**
 * A sheet would cover the screen that a push or a link opens. Only the top one is closed, since
 * iOS strands a modal that is dismissed while it shows another.
 */
export function closeTopSheet(): void {
  [...closers].at(-1)?.();
}

export function useLinksCloseSheets(): void {
  useEffect(() => {
    const watch = Linking.addEventListener('url', closeTopSheet);
    return () => watch.remove();
  }, []);
}
