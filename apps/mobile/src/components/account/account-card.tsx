import { formatMobile } from '@aaiye/rules/phone';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { Beside } from '@/components/ui/beside';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { useIsSignedIn } from '@/store/session';

// A word this long needs the emblem's room on a narrow phone.
const LONG_WORD = /\S{12}/;

function Identity({
  name,
  detail,
  prompt,
}: {
  name: string;
  detail: string;
  prompt?: string;
}): ReactNode {
  const { t } = useTranslation();
  const edit = (
    <IconButton
      icon="pencil"
      label={t('profile.editName')}
      onPress={() => router.push('/settings/name')}
    />
  );
  return (
    <Card>
      <Row gap="md">
        {!LONG_WORD.test(name) && <Emblem small icon="person" />}
        <Beside grow aside={!prompt && edit}>
          <LimitedText>
            <Text type="heading">{name}</Text>
          </LimitedText>
          <Text color="inkSoft">{detail}</Text>
        </Beside>
      </Row>
      {prompt && <Button label={prompt} onPress={() => router.push('/sign-in')} />}
    </Card>
  );
}

/** Who is signed in, or the way to sign in. */
export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const greeting = t('signIn.invitation');
  if (!useIsSignedIn())
    return <Identity name={greeting} detail={t('profile.guestHint')} prompt={t('common.signIn')} />;
  return (
    <QueryView query={me} skeleton={<RowsSkeleton rows={1} />}>
      {({ name, phone }) => (
        <Identity
          name={name || greeting}
          detail={formatMobile(phone)}
          prompt={name ? undefined : t('profile.addName')}
        />
      )}
    </QueryView>
  );
}
