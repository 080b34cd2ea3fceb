export const motion = {
  duration: { regular: 220, slow: 340 },
  spring: {
    swipe: { damping: 24, stiffness: 280, mass: 0.8 },
  },
  pressedScale: 0.97,
} as const;
