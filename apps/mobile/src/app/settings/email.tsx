import { type ReactNode, useState } from 'react';

import { EmailCodeStep } from '@/components/profile/email-code-step';
import { EmailStep } from '@/components/profile/email-step';

export default function EmailRoute(): ReactNode {
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });
  if (isSent)
    return <EmailCodeStep email={email} onBack={() => setRequest({ email, isSent: false })} />;
  return <EmailStep email={email} onSent={(to) => setRequest({ email: to, isSent: true })} />;
}
