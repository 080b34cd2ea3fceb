const REDUCED_MOTION = matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return REDUCED_MOTION.matches;
}
