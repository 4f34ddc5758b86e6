import { type Identity, type Mentions } from '../../queries/privacy/holding';

// These are PostgreSQL's regular expressions, which it matches without regard to case.

const GAP = '[^[:alnum:]]{0,3}';
const asWord = (pattern: string): string => `(?<![[:alnum:]])${pattern}(?![[:alnum:]])`;

/** However it is spaced, and with or without its prefix. */
function numberPattern(phone: string): string {
  return `(?:\\+?91${GAP}|0)?${[...phone.slice(-10)].join(GAP)}`;
}

export function mentionsOf({ name, phone, email }: Identity): Mentions {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const contacts = [numberPattern(phone)];
  if (email) contacts.push(asWord(email.replace(/[^\p{L}\p{N}]/gu, '\\$&')));
  // One word alone could be anyone's name, and an initial is nobody's.
  const fullName = words.length > 1 ? [...contacts, asWord(words.join(GAP))] : contacts;
  const anyName = [...fullName, ...words.filter((word) => word.length > 1).map(asWord)];
  const details = [phone.slice(-10), email ?? [], words.length > 1 ? name : []].flat();
  return {
    details,
    contacts: contacts.join('|'),
    fullName: fullName.join('|'),
    anyName: anyName.join('|'),
  };
}
