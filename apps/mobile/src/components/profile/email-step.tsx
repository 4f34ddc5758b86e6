import { emailRequest } from '@aaiye/schemas/email';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { useRequestEmailCode } from '@/api/contact';
import { SignInStep } from '@/components/account/sign-in-step';
import { FormTextField } from '@/components/ui/text-field';

import { VerifiedEmail } from './verified-email';

interface Props {
  /** The address given before, when the person has come back to correct it. */
  email: string;
  onSent: (email: string) => void;
}

export function EmailStep({ email: earlier, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const verified = useMe().data?.email;
  const requestCode = useRequestEmailCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailRequest),
    defaultValues: { email: earlier },
  });
  const submit = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate({ email }, { onSuccess: () => onSent(email) });
  });

  return (
    <SignInStep
      title={t(verified ? 'email.title' : 'email.addTitle')}
      hint={t('email.hint')}
      action={{ label: t('signIn.sendCode'), busy: requestCode.isPending, onPress: submit }}
    >
      {verified && <VerifiedEmail email={verified} />}
      <FormTextField
        control={control}
        name="email"
        label={t(verified ? 'email.newLabel' : 'email.label')}
        hint={t('email.fieldHint')}
        error={requestCode.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!verified}
        onSubmitEditing={() => submit()}
      />
    </SignInStep>
  );
}
