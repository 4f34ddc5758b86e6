import { refreshClock } from './clock.js';
import { refreshMessages } from './messages.js';

const POLL_MS = 1000;
const unreachable = document.querySelector('#unreachable');

async function poll() {
  const results = await Promise.allSettled([refreshClock(), refreshMessages()]);
  unreachable.hidden = results.every(({ status }) => status === 'fulfilled');
  setTimeout(poll, POLL_MS);
}

poll();
