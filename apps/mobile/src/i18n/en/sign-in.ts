export const signIn = {
  invitation: 'Do come in',
  phoneTitle: 'Sign in with your mobile',
  phoneHint: "We'll text you a code. New here? This creates your account.",
  phoneLabel: 'Mobile number',
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  codeHint: 'We sent six digits to {{sentTo}}.',
  mailOnlyHint:
    'If the account for {{sentTo}} has a verified e-mail, six digits are on their way there.',
  codeLabel: 'One-time code',
  verify: 'Verify',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  byMail: 'Send it to my e-mail',
  mailed: 'Check your inbox',
  mailedHint:
    'If your account has a verified e-mail, a new code is on its way there. If not, use the one we texted.',
  nameTitle: 'What shall we call you?',
  nameHint: 'Restaurants keep your table under this name.',
  nameLabel: 'Your name',
  saveName: 'Continue',
};
