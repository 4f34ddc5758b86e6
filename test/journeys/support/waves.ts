import { expect } from '@playwright/test';

/** Parts of the keys of what every launch asks for and saves. */
const essentialsOf = (person) => [
  '"features"',
  ...(person ? ['"me"', '"membership"', '"bookings","upcoming"', '"tickets","upcoming"'] : []),
  ...(person?.user.restaurantIds.length ? ['"workplaces"'] : []),
];

/** Runs in the page. What an earlier screen saved would hide a wait for it. */
function keepOnly(essentials) {
  const saved = JSON.parse(localStorage.getItem('aaiye.saved'));
  saved.clientState.queries = saved.clientState.queries.filter(({ queryHash }) =>
    essentials.some((part) => queryHash.includes(part)),
  );
  localStorage.setItem('aaiye.saved', JSON.stringify(saved));
}

/** Runs in the page. Holds the app's calls until it is at rest, and lists the reads that follow. */
function watchWaves() {
  const { open, send } = XMLHttpRequest.prototype;
  const firstCall = Promise.withResolvers();
  const reads = new Set();
  const answers = [];
  const atRest = async () => {
    await new Promise(requestAnimationFrame);
    await scheduler.postTask(() => {}, { priority: 'background' });
  };
  const firstWave = firstCall.promise.then(atRest).then(() => reads.size);

  XMLHttpRequest.prototype.open = function (method, url) {
    // A list fetches its next page early, and nobody waits for that.
    if (method === 'GET' && !url.includes('cursor=')) reads.add(url);
    open.call(this, method, url);
  };
  XMLHttpRequest.prototype.send = function (body) {
    firstCall.resolve();
    answers.push(new Promise((answered) => this.addEventListener('loadend', answered)));
    void firstWave.then(() => send.call(this, body));
  };
  window.secondWave = firstWave.then(async (size) => {
    await Promise.all(answers).then(atRest);
    return [...reads].slice(size);
  });
}

/** Gives a way to launch the app by a link, which fails if one request waits for another. */
export async function oneWaveLauncher(world, phone, person) {
  const essentials = essentialsOf(person);
  // A phone with the wrong date would ask again once the server had put it right.
  await phone.clock.setSystemTime(world.standIns.clock.now());
  await phone.goto('/+not-found');
  await phone.waitForFunction(
    (parts) => parts.every((part) => localStorage.getItem('aaiye.saved')?.includes(part)),
    essentials,
  );
  await phone.addInitScript(keepOnly, essentials);
  await phone.addInitScript(watchWaves);

  return async (path) => {
    // A chain shows every time. Home also waits for the position, which is only sometimes slow.
    let late;
    for (let tries = 0; tries < 5 && late?.length !== 0; tries++) {
      await phone.goto(path);
      late = await phone.evaluate(() => window.secondWave);
    }
    expect(late, `Asked late by ${path}`).toEqual([]);
  };
}
