import { formatMobile } from '@aaiye/rules/phone';
import { CODE_LENGTH } from '@aaiye/schemas/auth';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode, useVerifyCode } from '@/api/account';
import { Button } from '@/components/ui/button';

import { CodeEntry } from './code-entry';
import { SignInStep } from './sign-in-step';

const RESEND_AFTER_SECONDS = 30;

export function CodeStep({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const [code, setCode] = useState('');
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setSeconds((left) => Math.max(0, left - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  const submit = (digits: string): void => {
    resend.reset();
    // A refused code is cleared for the next try. One that never got through is kept.
    verify.mutate({ phone, code: digits }, { onError: ({ status }) => status && setCode('') });
  };

  const askAgain = (): void => {
    verify.reset();
    setCode('');
    resend.mutate(phone, { onSuccess: () => setSeconds(RESEND_AFTER_SECONDS) });
  };

  return (
    <SignInStep
      title={t('signIn.codeTitle')}
      hint={t('signIn.codeHint', { phone: formatMobile(phone) })}
      onBack={onBack}
      action={{
        label: t('signIn.verify'),
        disabled: code.length < CODE_LENGTH,
        busy: verify.isPending,
        onPress: () => submit(code),
      }}
    >
      <CodeEntry
        value={code}
        error={(verify.error ?? resend.error)?.message}
        onChange={(digits) => {
          if (digits === code || verify.isPending) return;
          setCode(digits);
          if (digits.length === CODE_LENGTH) submit(digits);
          else verify.reset();
        }}
      />
      <Button
        compact
        look="link"
        label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
        disabled={seconds > 0}
        busy={resend.isPending}
        onPress={askAgain}
      />
    </SignInStep>
  );
}
