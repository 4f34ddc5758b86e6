import { dayOf, instantAt, later, MINUTE_MS } from '@aaiye/rules/time';

import { cancel, mark } from '../support/bookings';
import { checkIn, order } from '../support/events';
import { callBack, openBill, refund, report } from '../support/payments';
import { book } from '../support/world';
import { SLOT_MINUTES } from './cast';

// An action takes a phone: `{dice, send, cast, event, world, told}`. `told` is every booking,
// payment and ticket that was acknowledged, with what was then asked of it and acknowledged.

const recent = (dice, entries, count) => entries.length && dice.pick(entries.slice(-count));

async function bookTable({ dice, send, cast, world, told }) {
  const [diner, restaurant] = [dice.pick(cast.diners), dice.pick(cast.restaurants)];
  const slotMs = SLOT_MINUTES * MINUTE_MS;
  const soon = later(world.standIns.clock.now(), dice.between(1, 2) * slotMs);
  const date = dayOf(soon);
  const slot = restaurant.slots[Math.floor((soon - instantAt(date)) / slotMs)];
  const fields = { date, slot, partySize: dice.between(1, 4) };
  const booking = await send(diner, (client, key) => book(client, restaurant, fields, key));
  if (booking) told.bookings.push({ diner, booking, asked: [], statuses: [booking.status] });
}

async function moveBooking({ dice, send, cast, world, told }) {
  const entry = recent(dice, told.bookings, 60);
  if (!entry) return;
  const { diner, booking, asked, statuses } = entry;
  const hasStarted = new Date(booking.startsAt) <= world.standIns.clock.now();
  const status = dice.pick(
    hasStarted
      ? ['seated', 'seated', 'noShow']
      : ['confirmed', 'confirmed', 'confirmed', 'cancelled', 'rejected'],
  );
  asked.push(status);
  const moved = await (status === 'cancelled'
    ? send(diner, (client) => cancel(client, booking))
    : send(cast.staff, (client) => mark(client, booking, status)));
  if (moved) statuses.push(moved.status);
}

/** Opens a payment and ends it in one of the ways that diners and their banks do. */
async function pay({ dice, send, cast, world, told }, open) {
  const diner = dice.pick(cast.diners);
  const payment = await send(diner, open);
  if (!payment) return;
  const entry = { diner, payment, status: payment.status };
  told.payments.push(entry);

  const bank = (outcome) => () => world.standIns.gateway.decide(payment.gatewayOrderId, outcome);
  const phone = (outcome) => async () => {
    entry.status = (await send(diner, (client) => report(client, payment, outcome))).status;
  };
  const callback = () => send(diner, (client) => callBack(client, payment));
  const usual = [bank('paid'), phone('paid')];
  const unusual = [
    [bank('paid'), () => Promise.all([callback(), phone('paid')()])],
    [bank('paid'), callback],
    [bank('paid')],
    [bank('failed'), phone('failed')],
    [phone('failed'), bank('paid'), callback],
    [phone('failed'), bank('paid')],
    [],
  ];
  if (payment.payable)
    for (const step of dice.chance(50) ? usual : dice.pick(unusual)) await step();

  if (!payment.tickets || entry.status !== 'paid') return;
  const ticket = await send(diner, (client) => client.get(`/tickets/${payment.id}`));
  told.tickets.push({ ticket, admitted: 0 });
}

function payBill(phone) {
  const { dice, cast } = phone;
  const restaurant = dice.pick(cast.restaurants);
  const fields = { billAmount: dice.between(100_00, 4000_00), usePromo: dice.chance(70) };
  return pay(phone, (client, key) => openBill(client, restaurant, fields, key));
}

function buyTickets(phone) {
  const { dice, event } = phone;
  const tier = dice.chance(70) ? 'General' : dice.pick(['Front row', 'Free']);
  const fields = { tier, qty: dice.between(1, 3), usePromo: dice.chance(70) };
  return pay(phone, (client, key) => order(client, event, fields, key));
}

async function admitOne({ dice, send, cast, told }) {
  const entry = recent(dice, told.tickets, 10);
  const admit = (client, key) => checkIn(client, entry.ticket, { count: 1 }, key);
  if (entry && (await send(cast.admin, admit))) entry.admitted++;
}

async function refundOne({ dice, send, cast, told }) {
  const entry = recent(dice, told.payments, 30);
  if (entry.status !== 'paid') return;
  // A repeat of a refund that went through is refused, so either answer means that it is done.
  await send(cast.admin, (client) => refund(client, entry.payment));
  entry.isRefunded = true;
}

/** Each is listed as often as it should be chosen. */
export const ACTIONS = [
  [bookTable, 3],
  [moveBooking, 4],
  [payBill, 2],
  [buyTickets, 2],
  [admitOne, 1],
  [refundOne, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));
