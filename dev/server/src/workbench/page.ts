import { BRAND } from '@aaiye/rules/brand';
import { formatMobile } from '@aaiye/rules/phone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aaiye/rules/time';
import { API_PREFIX } from '@aaiye/schemas/endpoint';

import { FLAGSHIP_NAME } from '../demo/flagship';
import { TEST_LOGINS } from '../test-logins';

const PURPOSES: [keyof typeof TEST_LOGINS, string][] = [
  ['diner', 'Has bookings, coming and past'],
  ['staff', `Hosts at ${FLAGSHIP_NAME}`],
  ['member', 'An Aaiye Khaas member'],
  ['admin', 'Signs in to the console'],
];

const logins = PURPOSES.map(
  ([role, purpose]) => /* HTML */ `
    <li>
      <div><b>${role}</b><small>${purpose}</small></div>
      <span class="number">${formatMobile(TEST_LOGINS[role])}</span>
    </li>
  `,
);

/** No one's input is written into it. Its script adds the messages, as text. */
export const workbenchPage = (consoleUrl?: string): string =>
  /* HTML */ `<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${BRAND.name} workbench</title>
        <link rel="icon" href="/dev/mark.svg" />
        <link rel="stylesheet" href="/dev/theme.css" />
        <link rel="stylesheet" href="/dev/workbench.css" />
        <script type="module" src="/dev/workbench.js"></script>
      </head>
      <body>
        <header>
          <img src="/dev/mark.svg" alt="" />
          <h1>${BRAND.name} workbench</h1>
          ${consoleUrl ? `<a href="${consoleUrl}">Console</a>` : ''}
          <a href="${API_PREFIX}/openapi.json">OpenAPI</a>
        </header>
        <main>
          <p id="unreachable" class="problem" role="alert" hidden>
            The server isn't answering. This page carries on when it is back.
          </p>
          <div class="column">
            <section>
              <h2>Test logins</h2>
              <small>Any other Indian mobile number signs in as a new diner.</small>
              <ul id="logins">
                ${logins.join('')}
              </ul>
            </section>
            <section>
              <h2>Server clock</h2>
              <small>Moving it runs every job that falls due.</small>
              <div>
                <p id="time">&nbsp;</p>
                <p class="row">
                  <span id="date"></span><span id="moved" class="badge" hidden>Moved</span>
                </p>
              </div>
              <div class="row">
                <button data-skip-ms="${15 * MINUTE_MS}">+15 minutes</button>
                <button data-skip-ms="${6 * HOUR_MS}">+6 hours</button>
                <button data-skip-ms="${DAY_MS}">+1 day</button>
                <button id="back-to-now">Back to now</button>
              </div>
              <form id="set-clock">
                <label for="moment">Date and time in India</label>
                <div class="row">
                  <input
                    id="moment"
                    type="datetime-local"
                    min="2000-01-01T00:00"
                    max="2099-12-31T23:59"
                    required
                  />
                  <button class="filled">Set</button>
                </div>
              </form>
              <p id="clock-problem" class="problem" role="alert" hidden></p>
            </section>
          </div>
          <section>
            <h2>Codes and pushes</h2>
            <small>What the server has sent, newest first. Nothing leaves this computer.</small>
            <ul id="messages" aria-label="Messages" aria-live="polite"></ul>
            <p id="no-messages">
              Nothing yet. Ask for a sign-in code in the app and it shows here.
            </p>
          </section>
        </main>
      </body>
    </html>`;
