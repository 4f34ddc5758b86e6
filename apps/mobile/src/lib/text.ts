/** "Bandra West · 1.2 km", leaving out whatever isn't known. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
