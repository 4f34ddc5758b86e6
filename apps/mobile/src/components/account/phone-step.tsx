import { codeRequest } from '@aaiye/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/account';
import { PrivacyLink } from '@/components/privacy/privacy-rows';
import { FormTextField } from '@/components/ui/text-field';

import { SignInStep } from './sign-in-step';

const INDIA = '+91';

interface Props {
  /** The number given before, when the person has come back to correct it. */
  phone: string;
  onSent: (phone: string) => void;
}

export function PhoneStep({ phone: earlier, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { phone: earlier.replace(INDIA, '') },
  });
  const submit = handleSubmit(({ phone }) => {
    if (!requestCode.isPending) requestCode.mutate({ phone }, { onSuccess: () => onSent(phone) });
  });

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
      <PrivacyLink />
    </SignInStep>
  );
}
