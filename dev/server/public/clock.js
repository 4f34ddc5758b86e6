import { call } from './call.js';

const MOVED_FROM_MS = 30_000;
const problem = document.querySelector('#clock-problem');

const readClock = async () => new Date((await call('clock')).now);

export async function refreshClock() {
  const now = await readClock();
  const inIndia = (style) => now.toLocaleString('en-IN', { timeZone: 'Asia/Kolkata', ...style });
  document.querySelector('#time').textContent = inIndia({ timeStyle: 'short' });
  document.querySelector('#date').textContent = `${inIndia({ dateStyle: 'full' })} in India`;
  document.querySelector('#moved').hidden = Math.abs(now - Date.now()) < MOVED_FROM_MS;
}

// Moves take turns, so that two quick presses of "+1 day" make two days.
let lastMove = Promise.resolve();

function moveClock(toInstant) {
  lastMove = lastMove.then(async () => {
    try {
      await call('clock', { now: new Date(toInstant(await readClock())) });
      await refreshClock();
      problem.hidden = true;
    } catch ({ message }) {
      problem.textContent = `The clock wasn't moved: ${message}`;
      problem.hidden = false;
    }
  });
}

for (const button of document.querySelectorAll('[data-skip-ms]')) {
  button.onclick = () => moveClock((now) => now.getTime() + Number(button.dataset.skipMs));
}

document.querySelector('#back-to-now').onclick = () => moveClock(Date.now);

document.querySelector('#set-clock').onsubmit = (event) => {
  event.preventDefault();
  moveClock(() => `${document.querySelector('#moment').value}+05:30`);
};
