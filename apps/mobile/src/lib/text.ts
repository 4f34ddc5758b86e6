/** Keeps a line from breaking inside "8:00 pm", "20 Mar", "2 guests" or "Try again". */
export function withPhrasesWhole(text: string): string {
  return text
    .replace(/(\d) (?=([ap]m|guests?|[A-Z][a-z]{2})\b)/g, '$1\u00A0')
    .replace('. Try again', '. Try\u00A0again');
}

/** "Bandra West · 1.2 km", leaving out whatever isn't known. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
