import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { dotted } from '@/lib/text';
import { useAnnouncement } from '@/lib/use-announcement';
import { useServices } from '@/services';
import { radii, useColors } from '@/theme';

const SIGNALS = {
  go: { ground: 'good', ink: 'onGood', haptic: NotificationFeedbackType.Success },
  wait: { ground: 'cautionWash', ink: 'ink', haptic: NotificationFeedbackType.Warning },
  stop: { ground: 'bad', ink: 'onBad', haptic: NotificationFeedbackType.Error },
} as const;

interface Props {
  signal: keyof typeof SIGNALS;
  icon?: IconName;
  title: string;
  message?: string;
  /** Whose ticket it is. */
  holder?: string;
  children?: ReactNode;
}

/** The door's answer, to be read whole at arm's length and felt without looking. */
export function Sign({ signal, icon, title, message, holder, children }: Props): ReactNode {
  const { ground, ink, haptic } = SIGNALS[signal];
  const look = { flexGrow: 1, borderRadius: radii.sheet, backgroundColor: useColors()[ground] };
  // A viewfinder shares the screen.
  const iconSize = useServices().Scanner ? 'xl' : 'sign';
  useAnnouncement(dotted(title, message));
  useEffect(() => void notificationAsync(haptic), [haptic]);

  return (
    <LimitedText>
      <Column justify="center" gap="lg" pad="lg" style={look}>
        <Column role="alert" aria-live="assertive" align="center" gap="sm">
          {icon && <Icon name={icon} size={iconSize} color={ink} />}
          <Text type="sign" color={ink} centered maxFontSizeMultiplier={1}>
            {title}
          </Text>
          {message && (
            <Text type="heading" color={ink} centered>
              {message}
            </Text>
          )}
          {Boolean(holder) && (
            <Text type="lead" color={ink} centered>
              {holder}
            </Text>
          )}
        </Column>
        {children}
      </Column>
    </LimitedText>
  );
}
