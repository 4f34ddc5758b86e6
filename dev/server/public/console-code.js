import { call } from './call.js';

const CODE_FIELD = 'input[autocomplete="one-time-code"]';
const notification = Object.assign(document.createElement('output'), { id: 'stand-in-sms' });
const openedAt = Date.now();
let field = null;

/** The console asks for a code just after it was sent, so the newest text is the one. */
async function followCodeField() {
  if (field === document.querySelector(CODE_FIELD)) return;
  field = document.querySelector(CODE_FIELD);
  notification.remove();
  if (!field) return;
  const { items } = await call(`messages?afterId=${openedAt}`);
  notification.textContent = items.find(({ channel }) => channel === 'sms').text;
  if (field) document.body.append(notification);
}

new MutationObserver(followCodeField).observe(document.body, { childList: true, subtree: true });
