import { BRAND } from '@aaiye/rules/brand';
import { formatMobile } from '@aaiye/rules/phone';
import { authApi, type CodeAttempt, codeAttempt, codeRequest } from '@aaiye/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import mark from '/mark.png';
import { ApiError, call } from '@/api/client';
import { useSession } from '@/api/session';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/inputs';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

async function signInAsAdmin(body: CodeAttempt): Promise<void> {
  const session = await call(authApi.verify, { body });
  if (session.user.role === 'admin') return void useSession.setState({ session });
  await call(authApi.signOut, {}, { headers: { authorization: `Bearer ${session.accessToken}` } });
  throw new ApiError({
    code: 'forbidden',
    message: 'The console is for admins. Ask one to add your number',
  });
}

function PhoneForm({ onSent }: { onSent: (phone: string) => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { phone: '' } });
  return (
    <Form
      form={form}
      onSubmit={(body) => call(authApi.requestCode, { body }).then(() => onSent(body.phone))}
    >
      <TextField
        name="phone"
        label="Mobile number"
        hint="We'll send you a one-time code."
        type="tel"
        autoComplete="tel"
        autoFocus
      />
      <ErrorNotice error={form.formState.errors.root} />
      <Button type="submit" look="primary" busy={form.formState.isSubmitting}>
        Send code
      </Button>
    </Form>
  );
}

function CodeForm({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(codeAttempt), defaultValues: { phone, code: '' } });
  return (
    <Form form={form} onSubmit={signInAsAdmin}>
      <TextField
        name="code"
        label="One-time code"
        hint={`Sent to ${formatMobile(phone)}.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorNotice error={form.formState.errors.root} />
      <Button type="submit" look="primary" busy={form.formState.isSubmitting}>
        Sign in
      </Button>
      <Button onClick={onBack}>Change number or send again</Button>
    </Form>
  );
}

export function SignIn(): ReactNode {
  const [phone, setPhone] = useState<string>();
  return (
    <main className="bg-night grid min-h-dvh place-items-center p-6">
      <title>{`Sign in · ${BRAND.name} console`}</title>
      <div className="rounded-card bg-panel flex w-full max-w-sm flex-col gap-5 p-8">
        <img src={mark} alt="" className="size-16" />
        <h1 className="font-rounded text-2xl font-bold tracking-tight">{BRAND.name} console</h1>
        {phone ? (
          <CodeForm phone={phone} onBack={() => setPhone(undefined)} />
        ) : (
          <PhoneForm onSent={setPhone} />
        )}
      </div>
    </main>
  );
}
