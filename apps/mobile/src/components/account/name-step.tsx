import { profileFields } from '@aaiye/schemas/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/account';
import { FormTextField } from '@/components/ui/text-field';
import { useCityStore } from '@/store/city';

import { SignInStep } from './sign-in-step';

const nameForm = profileFields.pick({ name: true });

interface Props {
  /** The name so far, when it is being changed. */
  name?: string;
  onSaved?: () => void;
}

export function NameStep({ name: earlier = '', onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { city } = useCityStore();
  const updateMe = useUpdateMe();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name: earlier },
  });
  const submit = handleSubmit(({ name }) =>
    updateMe.mutate({ name, cityId: city?.id }, { onSuccess: () => onSaved?.() }),
  );

  return (
    <SignInStep
      title={t('signIn.nameTitle')}
      hint={t('signIn.nameHint')}
      action={{
        label: t(earlier ? 'profile.saveName' : 'signIn.saveName'),
        busy: updateMe.isPending,
        onPress: submit,
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('signIn.nameLabel')}
        error={updateMe.error?.message}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </SignInStep>
  );
}
