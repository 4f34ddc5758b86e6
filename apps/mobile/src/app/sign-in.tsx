import { type CodeRequest } from '@aaiye/schemas/auth';
import { type ReactNode, useEffect, useState } from 'react';

import { useMe } from '@/api/account';
import { NameStep } from '@/components/account/name-step';
import { PhoneCodeStep } from '@/components/account/phone-code-step';
import { PhoneStep } from '@/components/account/phone-step';
import { Screen } from '@/components/ui/screen';
import { leaveScreen } from '@/lib/navigation';

function Steps(): ReactNode {
  const { data: me } = useMe();
  const [request, setRequest] = useState<CodeRequest>({ phone: '' });
  const [isSent, setIsSent] = useState(false);
  const isDone = Boolean(me?.name);

  useEffect(() => {
    if (isDone) leaveScreen();
  }, [isDone]);

  const onSent = (sent: CodeRequest): void => {
    setRequest(sent);
    setIsSent(true);
  };

  if (isDone) return null;
  if (me) return <NameStep />;
  if (isSent) return <PhoneCodeStep request={request} onBack={() => setIsSent(false)} />;
  return <PhoneStep phone={request.phone} onSent={onSent} />;
}

/** Opens over whatever the guest was doing, and closes back onto it as they left it. */
export default function SignInRoute(): ReactNode {
  return (
    <Screen>
      <Steps />
    </Screen>
  );
}
