import { call } from './call.js';

const SHOWN = 30;
const list = document.querySelector('#messages');
let afterId = 0;

/** Strings among the children become text, never markup. */
function element(tag, className, ...children) {
  const made = Object.assign(document.createElement(tag), { className });
  made.append(...children);
  return made;
}

const withCodeMarked = (text) =>
  text.split(/\b(\d{6})\b/).map((part, index) => (index % 2 ? element('b', 'code', part) : part));

function messageRow({ channel, to, text, push }) {
  const content = push ? [element('b', '', push.title), '\n', push.body] : withCodeMarked(text);
  return element(
    'li',
    '',
    element('div', 'row', element('span', `badge ${channel}`, channel), element('small', '', to)),
    element('p', '', ...content),
  );
}

/** Only adds what is new, so that a code being copied stays selected. */
export async function refreshMessages() {
  const { items } = await call(`messages?afterId=${afterId}`);
  afterId = items[0]?.id ?? afterId;
  list.prepend(...items.slice(0, SHOWN).map(messageRow));
  while (list.children.length > SHOWN) list.lastChild.remove();
}
