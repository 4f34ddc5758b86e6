import { formatMobile } from '@aaiye/rules/phone';
import { type CodeRequest } from '@aaiye/schemas/auth';
import { type ReactNode } from 'react';

import { useRequestCode, useVerifyCode } from '@/api/account';

import { CodeStep } from './code-step';

export function PhoneCodeStep({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  return (
    <CodeStep<CodeRequest>
      sentTo={formatMobile(phone)}
      request={{ phone }}
      mailRequest={{ phone, channel: 'mail' }}
      resend={useRequestCode()}
      verify={useVerifyCode()}
      onBack={onBack}
    />
  );
}
