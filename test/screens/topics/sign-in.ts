import { authApi } from '@aaiye/schemas/auth';
import { bookingApi } from '@aaiye/schemas/booking';
import { meApi } from '@aaiye/schemas/user';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { aUser, serveAccount, TOKEN } from '../samples/accounts';
import { kokum } from '../samples/restaurants';
import { launch } from '../support/launch';
import { NO_ANSWER, refusal, server } from '../support/server';
import { control, expectShown, fill, pass, requestCode, signIn, tap } from '../support/steps';

const CODE = 'One-time code';

describe('signing in', () => {
  test.each(['004217', 'Your code is 004 217.'])('sends "%s" as six digits', async (typed) => {
    const phone = await launch('/sign-in');
    await requestCode();
    await fill(CODE, typed);
    expect(server.callsTo(authApi.verify)).toMatchObject([
      { body: { phone: '+919876543210', code: '004217' } },
    ]);
    expect(screen).toHavePathname('/');
    expect(phone.secret).toContain(TOKEN);
  });

  test('lets the phone fill in the code from its text message', async () => {
    await launch('/sign-in');
    await requestCode();
    expect(screen.getByLabelText(CODE).props).toMatchObject({
      keyboardType: 'number-pad',
      autoComplete: Platform.select({ ios: 'one-time-code', android: 'sms-otp' }),
    });
  });

  test('refuses a number that is too short, aloud too, and sends nothing', async () => {
    const problem = 'Enter a 10-digit Indian mobile number';
    await launch('/sign-in');
    await requestCode('98765');
    expect(screen.getByRole('alert', { name: problem })).toHaveProp('aria-live', 'polite');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.select({ ios: [[problem]], android: [] }),
    );
    expect(server.callsTo(authApi.requestCode)).toEqual([]);
  });

  test('clears a wrong code, and keeps one that never got through', async () => {
    const problem = "That code isn't right";
    server.on(authApi.verify, refusal(400, 'wrong_code', `code: ${problem}`, { code: problem }));
    const phone = await launch('/sign-in');
    await signIn();
    expectShown(problem);
    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('');

    server.on(authApi.verify, NO_ANSWER);
    await fill(CODE, '004218');
    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('004218');
    expect(phone.secret).toBeNull();

    serveAccount();
    await tap('Verify');
    expect(phone.secret).toContain(TOKEN);
  });

  test('offers the code by e-mail when the text could not be sent', async () => {
    server.on(authApi.requestCode, ({ body }) =>
      body.channel === 'mail' ? {} : refusal(503, 'code_not_sent', "We couldn't send your code"),
    );
    const phone = await launch('/sign-in');
    await requestCode();
    await tap('Send it to my e-mail');
    expectShown(/has a verified e-mail, six digits are on their way/);
    await fill(CODE, '004217');
    expect(phone.secret).toContain(TOKEN);
  });

  test('offers a new code after half a minute', async () => {
    await launch('/sign-in');
    await requestCode();
    expect(control(/Send a new code in/)).toBeDisabled();
    await pass(30_000);
    await tap('Send a new code');
    expect(server.callsTo(authApi.requestCode)).toHaveLength(2);
  });

  test('asks a newcomer for a name, then returns to the form as they left it', async () => {
    serveAccount(aUser({ name: '' }));
    await launch(`/restaurant/${kokum.id}`);
    await tap('Book Today, 8:30 pm');
    await tap('More: Guests');
    await fill(/^Note for/, 'By the window');
    await tap('Sign in to book');

    await signIn();
    await tap('Continue');
    expectShown('Enter your name');
    await fill('Your name', 'Kabir Shah');
    await tap('Continue');
    expect(server.callsTo(meApi.update)).toMatchObject([{ body: { name: 'Kabir Shah' } }]);

    expectShown('Today, 8:30 pm · 3 guests');
    await tap('Book table');
    expect(server.callsTo(bookingApi.create)).toMatchObject([
      { token: TOKEN, body: { slot: '20:30', partySize: 3, note: 'By the window' } },
    ]);
  });
});
