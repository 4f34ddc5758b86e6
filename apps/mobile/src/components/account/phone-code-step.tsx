import { formatMobile } from '@aaiye/rules/phone';
import { type CodeRequest } from '@aaiye/schemas/auth';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode, useVerifyCode } from '@/api/account';

import { CodeStep } from './code-step';

interface Props {
  request: CodeRequest;
  onBack: () => void;
}

export function PhoneCodeStep({ request, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const sentTo = formatMobile(request.phone);
  const isMailed = request.channel === 'mail';
  return (
    <CodeStep<CodeRequest>
      sentTo={sentTo}
      hint={isMailed ? t('signIn.mailOnlyHint', { sentTo }) : undefined}
      request={request}
      mailRequest={isMailed ? undefined : { ...request, channel: 'mail' }}
      resend={useRequestCode()}
      verify={useVerifyCode()}
      onBack={onBack}
    />
  );
}
