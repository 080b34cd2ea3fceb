import { type Bar } from './layout';

export const BAR_HEIGHT = 38;
const CORNER = 10;
/** Room for the outline, which also keeps bars on neighbouring days apart. */
const INSET = 1;

/** An SVG path: rounded where the task starts or ends, and pointed where it runs on. */
export function outlineOf({ left, right, isClippedLeft, isClippedRight }: Bar): string {
  const end = right - left - INSET;
  const bottom = BAR_HEIGHT - INSET;
  const corner = Math.min(CORNER, (end - INSET) / 2);
  const side = (
    edge: number,
    inner: number,
    from: number,
    to: number,
    isPointed: boolean,
  ): string => {
    const step = Math.sign(to - from) * corner;
    return isPointed
      ? `L${edge} ${BAR_HEIGHT / 2}L${inner} ${to}`
      : `Q${edge} ${from} ${edge} ${from + step}V${to - step}Q${edge} ${to} ${inner} ${to}`;
  };
  const rightSide = side(end, end - corner, INSET, bottom, isClippedRight);
  const leftSide = side(INSET, INSET + corner, bottom, INSET, isClippedLeft);
  return `M${INSET + corner} ${INSET}H${end - corner}${rightSide}H${INSET + corner}${leftSide}Z`;
}
