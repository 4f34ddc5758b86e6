import { type ReactNode, useEffect, useState } from 'react';

import { useMe } from '@/api/account';
import { NameStep } from '@/components/account/name-step';
import { PhoneCodeStep } from '@/components/account/phone-code-step';
import { PhoneStep } from '@/components/account/phone-step';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/lib/navigation';

function Steps(): ReactNode {
  const { data: me } = useMe();
  const [{ phone, isSent }, setRequest] = useState({ phone: '', isSent: false });
  const isDone = Boolean(me?.name);

  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  if (isDone) return null;
  if (me) return <NameStep />;
  if (isSent)
    return <PhoneCodeStep phone={phone} onBack={() => setRequest({ phone, isSent: false })} />;
  return <PhoneStep phone={phone} onSent={(to) => setRequest({ phone: to, isSent: true })} />;
}

/** Opens over whatever the guest was doing, and closes back onto it as they left it. */
export default function SignInRoute(): ReactNode {
  return (
    <Screen>
      <Steps />
    </Screen>
  );
}
