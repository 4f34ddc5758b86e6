import { smtpSender } from '@aaiye/backend/gateways/smtp';
import { formatShortCode } from '@aaiye/rules/short-code';
import { HOUR_MS, MINUTE_MS } from '@aaiye/rules/time';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';

import { badFields } from '../support/answers';
import { ok } from '../support/client';
import { addEmail } from '../support/email';
import { addEvent, buy, cancelEvent, changeEvent } from '../support/events';
import { startSmtpServer } from '../support/mail';
import { openBill, payBill, refund, report } from '../support/payments';
import { useWorld } from '../support/use-world';

const world = await useWorld({ logLevel: 'silent' });
const { gateways } = world.standIns;
const standIn = gateways.mail;
const restaurant = await world.addRestaurant({ name: 'Gulmohar', paysInApp: true });
const from = 'hello@aaiye.example';
const RECEIPT = 'Your receipt from Gulmohar';
const REFUND = '₹2,000 refunded';
const smtpError = (responseCode, words) => Object.assign(new Error(words), { responseCode });

/** A diner with a verified address, whose mail from now on goes through a real SMTP server. */
async function dinerWithMailbox(options?) {
  const diner = await world.signIn();
  const email = await addEmail(world, diner);
  const { url, mails } = await startSmtpServer(options);
  gateways.mail = smtpSender({ url, from, tls: 'optional' });
  const received = () => world.server.jobs.catchUp().then(() => mails);
  const subjects = async () => (await received()).map(({ subject }) => subject);
  return { diner, email, received, subjects };
}

afterEach(() => void (gateways.mail = standIn));

test('a paid bill and its refund are mailed, and a failed payment is not', async () => {
  const { diner, email, received } = await dinerWithMailbox();
  await ok(report(diner, await ok(openBill(diner, restaurant)), 'failed'));
  const payment = await payBill(world, diner, restaurant);
  await ok(refund(world.admin, payment));

  const mails = await received();
  expect(mails).toMatchObject([
    { recipients: [email], from: { name: 'Aaiye', address: from }, subject: RECEIPT },
    { subject: REFUND, text: expect.stringContaining('Refunded: ₹2,000') },
  ]);
  expect(mails[0].text).toContain('Bill: ₹2,000\nPaid: ₹2,000');
  expect(mails[0].html).toContain(formatShortCode(payment.receiptCode));
});

test('a ticket comes with a QR code that scans, and again when its event moves', async () => {
  const { diner, received, subjects } = await dinerWithMailbox();
  const event = await addEvent(world);
  const ticket = await buy(world, diner, event, { qty: 2 });

  const [{ html, text, attachments }] = await received();
  const picture = sharp(Buffer.from(attachments[0].content)).ensureAlpha().raw();
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(ticket.qrCode);
  expect(html).toContain(`cid:${attachments[0].contentId.slice(1, -1)}`);
  expect(text).toContain(formatShortCode(ticket.shortCode));

  await ok(changeEvent(world, event, { venue: 'The Cellar' }));
  expect((await received())[1].text).toContain('Where: The Cellar');
  await ok(cancelEvent(world.admin, event));
  expect(await subjects()).toEqual([
    'Your ticket is ready: Open Mic',
    'New details for Open Mic',
    'Open Mic is cancelled',
  ]);
});

test('a name stays text in the page and in the headers', async () => {
  const { diner, email, received } = await dinerWithMailbox();
  const name = '<b>चाय</b> & Co\r\nBcc: other@example.com';
  await payBill(world, diner, await world.addRestaurant({ name, paysInApp: true }));

  const [{ recipients, bcc, subject, html }] = await received();
  expect([recipients, bcc]).toEqual([[email], undefined]);
  expect(subject).toBe('Your receipt from <b>चाय</b> & Co Bcc: other@example.com');
  expect(html).toContain('&lt;b&gt;चाय&lt;/b&gt; &amp; Co');
  expect(html).not.toContain('<b>');
});

test.each([
  [451, '4.3.0 Try later', [RECEIPT, REFUND]],
  [550, 'Relay not permitted', [RECEIPT, REFUND]],
  [550, '5.1.1 No such mailbox', [REFUND]],
])('after "%i %s" what arrives is %j', async (status, words, expected) => {
  let failure = smtpError(status, words);
  const { diner, subjects } = await dinerWithMailbox({
    onRcptTo: (_to, _session, done) => done(failure),
  });
  const payment = await payBill(world, diner, restaurant);
  expect(await subjects()).toEqual([]);

  failure = undefined;
  await ok(refund(world.admin, payment));
  await world.passTime(MINUTE_MS);
  await world.passTime(HOUR_MS);
  expect(await subjects()).toEqual(expected);
});

test('mail that was waiting is not sent to an address that has been removed', async () => {
  let failure = smtpError(421, 'Busy');
  const { diner, subjects } = await dinerWithMailbox({
    onConnect: (_session, done) => done(failure),
  });
  await payBill(world, diner, restaurant);
  await subjects();
  await ok(diner.patch('/me', { email: null }));
  failure = undefined;
  await world.passTime(MINUTE_MS);
  expect(await subjects()).toEqual([]);
});

test('a mistyped address is pointed out, and the error does not quote it', async () => {
  const onRcptTo = ({ address }, _session, done) =>
    done(smtpError(550, `5.1.1 No mailbox ${address}`));
  const { diner } = await dinerWithMailbox({ onRcptTo });
  const email = 'typo@example.com';
  expect(await badFields(diner.post('/me/email/code', { email }))).toEqual(['email']);
  await expect(gateways.mail.send({ to: email, subject: 'Hi', text: 'Hi' })).rejects.toThrow(
    /^The mail server failed at RCPT TO \(550\)$/,
  );
});

test.each([
  ['offers no TLS', {}, {}, 'ETLS'],
  ['has a certificate that nobody vouches for', { disabledCommands: ['AUTH'] }, {}, 'ESOCKET'],
  ['never answers', { onConnect() {} }, { timeoutMs: 50 }, 'ETIMEDOUT'],
])('nothing is sent to a server that %s', async (_, serverOptions, options, code) => {
  const { url, mails } = await startSmtpServer(serverOptions);
  const sender = smtpSender({ url, from, tls: 'required', ...options });
  await expect(sender.send({ to: from, subject: 'Hi', text: 'Hi' })).rejects.toMatchObject({
    code,
  });
  expect(mails).toEqual([]);
});
