/** The gradients of covers drawn in place of a photo. `onNight` text reads on each. */
export const coverGradients = {
  tandoor: ['#B93A0B', '#5E1607'],
  saffron: ['#A85F06', '#5F2A05'],
  leaf: ['#2B7345', '#0F3524'],
  lacquer: ['#A61E33', '#450A18'],
  sea: ['#14707C', '#0A2F42'],
  cocoa: ['#80502F', '#341C10'],
  rose: ['#AD3A6B', '#531437'],
  jamun: ['#5F3E96', '#231445'],
} as const;
export type CoverGradient = keyof typeof coverGradients;
