export const motion = {
  spring: { damping: 20, stiffness: 300, mass: 0.8 },
  pressedScale: 0.97,
  fadeMs: 180,
  pulseMs: 900,
} as const;
