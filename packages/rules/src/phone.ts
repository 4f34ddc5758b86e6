// Contacts apps wrap a copied number in invisible direction marks and typographic dashes.
const DECORATION = /[\s().\-\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;
const INDIAN_MOBILE = /^(?:(?:\+|00|0)?91)?0?([6-9]\d{9})$/;

/** An Indian mobile number as people type it, in E.164, or null if it is not one. */
export function parseMobile(typed: string): string | null {
  const digits = INDIAN_MOBILE.exec(typed.replace(DECORATION, ''))?.[1];
  return digits ? `+91${digits}` : null;
}

/** +91 98765 43210 */
export function formatMobile(e164: string): string {
  return `${e164.slice(0, 3)} ${e164.slice(3, 8)} ${e164.slice(8)}`;
}
