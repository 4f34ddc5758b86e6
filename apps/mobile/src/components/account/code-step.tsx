import { CODE_LENGTH } from '@aaiye/schemas/auth';
import { type User } from '@aaiye/schemas/user';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Mutation } from '@/api/query-client';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';

import { CodeEntry } from './code-entry';
import { SignInStep } from './sign-in-step';

const RESEND_AFTER_SECONDS = 30;

interface Props<Request> {
  sentTo: string;
  /** Said in place of where the code was sent, when that isn't certain. */
  hint?: string;
  /** What the code was asked for with. */
  request: Request;
  /** Asks for it by mail instead. */
  mailRequest?: Request;
  resend: Mutation<Request>;
  verify: Mutation<Request & { code: string }, User>;
  onVerified?: () => void;
  onBack: () => void;
}

export function CodeStep<Request>(props: Props<Request>): ReactNode {
  const { sentTo, hint, request, mailRequest, resend, verify, onVerified, onBack } = props;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isMailed, setIsMailed] = useState(false);
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setSeconds((left) => Math.max(0, left - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  const submit = (digits: string): void => {
    resend.reset();
    verify.mutate(
      { ...request, code: digits },
      // A refused code is cleared for the next try. One that never got through is kept.
      { onSuccess: () => onVerified?.(), onError: ({ status }) => status && setCode('') },
    );
  };

  const askAgain = (again: Request): void => {
    verify.reset();
    setCode('');
    const onSuccess = (): void => {
      setIsMailed(again === mailRequest);
      if (again === request) setSeconds(RESEND_AFTER_SECONDS);
    };
    resend.mutate(again, { onSuccess });
  };

  return (
    <SignInStep
      title={t('signIn.codeTitle')}
      hint={hint ?? t('signIn.codeHint', { sentTo })}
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
      <Column gap="xs">
        <Button
          compact
          look="link"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          busy={resend.isPending}
          onPress={() => askAgain(request)}
        />
        {isMailed && (
          <Notice icon="mail" title={t('signIn.mailed')} message={t('signIn.mailedHint')} />
        )}
        {mailRequest && !isMailed && (
          <Button
            compact
            needsNetwork
            look="link"
            label={t('signIn.byMail')}
            disabled={resend.isPending}
            onPress={() => askAgain(mailRequest)}
          />
        )}
      </Column>
    </SignInStep>
  );
}
