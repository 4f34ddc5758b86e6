import { type Message } from '@aaiye/dev-server/stand-ins/inbox';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Emblem } from '@/components/ui/emblem';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsSignedIn } from '@/store/session';
import { radii, shadows, space, themedStyles } from '@/theme';

import { openListeners, receiveListeners } from './push';
import { watchMessages } from './watch-messages';

const NEWS_SHOWN_MS = 6000;
const CODE_SHOWN_MS = 30_000;
const ICONS = { push: 'notifications', sms: 'chatbubble', mail: 'mail' } as const;

/** Plays the phone's own notifications: texts, mail and pushes drop in over the app. */
export function NotificationShade(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const [message, setMessage] = useState<Message>();
  const dismiss = (): void => setMessage(undefined);

  useEffect(() => {
    const stop = watchMessages((arrived) => {
      // A code that arrives after signing in is meant for another window.
      if (arrived.channel === 'sms' && isSignedIn) return;
      setMessage(arrived);
      if (arrived.push) receiveListeners.forEach((listener) => listener());
    });
    return () => {
      stop();
      dismiss();
    };
  }, [isSignedIn]);

  useEffect(() => {
    const isCode = /^\d{6} /.test(message?.mail?.subject ?? message?.text ?? '');
    const timer = setTimeout(dismiss, isCode ? CODE_SHOWN_MS : NEWS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { channel, push, mail, to, text } = message;
  const open = (): void => {
    dismiss();
    if (push) openListeners.forEach((listener) => listener(push.path));
  };

  return (
    <View role="log" aria-label="Notification" style={[styles.banner, { top: top + space.sm }]}>
      <Touchable onPress={open} style={styles.content}>
        <Emblem small icon={ICONS[channel]} tone={push ? 'action' : 'good'} />
        <Column grow>
          <Text type="strong">{push?.title ?? `Message to ${to}`}</Text>
          <Text type="small" numberOfLines={3}>
            {push?.body ?? mail?.subject ?? text}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" label="Dismiss" onPress={dismiss} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
