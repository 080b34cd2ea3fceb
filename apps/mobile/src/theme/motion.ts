export const motion = {
  duration: { instant: 90, quick: 140, regular: 220, slow: 340 },
  spring: {
    reflow: { damping: 26, stiffness: 220, mass: 0.9 },
    swipe: { damping: 24, stiffness: 280, mass: 0.8 },
  },
  pressedScale: 0.97,
} as const;
