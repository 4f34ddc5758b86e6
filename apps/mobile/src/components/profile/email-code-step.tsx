import { type ReactNode } from 'react';

import { useRequestEmailCode, useVerifyEmail } from '@/api/contact';
import { CodeStep } from '@/components/account/code-step';
import { leaveScreen } from '@/lib/navigation';

export function EmailCodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  return (
    <CodeStep
      sentTo={email}
      request={{ email }}
      resend={useRequestEmailCode()}
      verify={useVerifyEmail()}
      onVerified={leaveScreen}
      onBack={onBack}
    />
  );
}
