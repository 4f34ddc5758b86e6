import { type NotificationSettings, type Topic } from '@aaiye/schemas/notifications';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSwitchTopic } from '@/api/contact';
import { type IconName } from '@/components/ui/icon';
import { ErrorNotice } from '@/components/ui/notice';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useIsOffline } from '@/store/network';

interface Props {
  topic: Topic;
  icon: IconName;
  settings: NotificationSettings;
}

/** Moves at once, and moves back with the reason if the server didn't take the change. */
export function TopicSwitch({ topic, icon, settings }: Props): ReactNode {
  const { t } = useTranslation();
  const change = useSwitchTopic(topic);
  return (
    <>
      <ToggleRow
        icon={icon}
        title={t(`notifications.topics.${topic}.title`)}
        detail={t(`notifications.topics.${topic}.detail`)}
        value={change.isPending ? change.variables : settings[topic]}
        disabled={useIsOffline()}
        onChange={(isOn) => change.mutate(isOn)}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}
