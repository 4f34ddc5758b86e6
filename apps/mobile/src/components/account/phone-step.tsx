import { type CodeRequest, codeRequest } from '@aaiye/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/account';
import { PrivacyLink } from '@/components/privacy/privacy-rows';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/text-field';

import { SignInStep } from './sign-in-step';

const INDIA = '+91';

interface Props {
  /** The number given before, when the person has come back to correct it. */
  phone: string;
  onSent: (request: CodeRequest) => void;
}

export function PhoneStep({ phone: earlier, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { phone: earlier.replace(INDIA, '') },
  });
  const send = (request: CodeRequest): void => {
    if (!requestCode.isPending) requestCode.mutate(request, { onSuccess: () => onSent(request) });
  };
  const submit = handleSubmit(({ phone }) => send({ phone }));
  const submitForMail = handleSubmit(({ phone }) => send({ phone, channel: 'mail' }));
  // A refusal, such as for too many codes, would meet the e-mail as well.
  const isTextUnsent = requestCode.isError && !requestCode.error.status;

  return (
    <SignInStep
      title={t('signIn.phoneTitle')}
      hint={t('signIn.phoneHint')}
      action={{ label: t('signIn.sendCode'), busy: requestCode.isPending, onPress: submit }}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        prefix={INDIA}
        error={requestCode.error?.message}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {isTextUnsent && (
        <Button
          compact
          needsNetwork
          look="tinted"
          icon="mail-outline"
          label={t('signIn.byMail')}
          onPress={submitForMail}
        />
      )}
      <PrivacyLink />
    </SignInStep>
  );
}
