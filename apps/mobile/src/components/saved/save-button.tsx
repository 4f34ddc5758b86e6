import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSaved, useSetSaved } from '@/api/saved-restaurants';
import { FailureSheet } from '@/components/ui/failure-sheet';
import { IconButton, type IconButtonLook } from '@/components/ui/icon-button';
import { dotted } from '@/lib/text';
import { useIsOffline } from '@/store/network';
import { useIsSignedIn } from '@/store/session';

interface Props {
  restaurantId: string;
  look: IconButtonLook;
}

/** Fills at once, and goes back with the reason if the server didn't take the change. */
export function SaveButton({ restaurantId, look }: Props): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isOnServer = useIsSaved(restaurantId);
  const { mutate, reset, isPending, variables: wanted, error } = useSetSaved(restaurantId);
  const isSaved = isPending ? wanted : isOnServer;

  // A guest's tap is carried out if they come back signed in, and forgotten if they don't.
  const isAwaitingSignIn = useRef(false);
  useEffect(() => {
    if (!isFocused) return;
    if (isAwaitingSignIn.current && isSignedIn) mutate(true);
    isAwaitingSignIn.current = false;
  }, [isFocused, isSignedIn, mutate]);

  function toggle(): void {
    if (isSignedIn) return mutate(!isSaved);
    isAwaitingSignIn.current = true;
    router.push('/sign-in');
  }

  return (
    <>
      <IconButton
        look={look}
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'action' : undefined}
        label={dotted(t(isSaved ? 'saved.remove' : 'saved.save'), isOffline && t('common.offline'))}
        disabled={isOffline}
        onPress={toggle}
      />
      <FailureSheet
        title={t(wanted === false ? 'saved.notRemoved' : 'saved.notSaved')}
        error={error}
        onRetry={error?.status ? undefined : toggle}
        onClose={reset}
      />
    </>
  );
}
