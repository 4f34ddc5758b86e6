import { type ReactNode, useState } from 'react';

import { EmailCodeStep } from '@/components/profile/email-code-step';
import { EmailStep } from '@/components/profile/email-step';
import { Screen } from '@/components/ui/screen';

export default function EmailRoute(): ReactNode {
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });
  return (
    <Screen>
      {isSent ? (
        <EmailCodeStep email={email} onBack={() => setRequest({ email, isSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(to) => setRequest({ email: to, isSent: true })} />
      )}
    </Screen>
  );
}
