import { sizes, spacing } from '@/theme';

import { type Bar } from './layout';

export const BAR_HEIGHT = 38;
const CORNER = 10;
/** Room for the outline, which also keeps bars on neighbouring days apart. */
const INSET = 1;
const ICON_FITS_FROM = 26;

/** An SVG path in the bar's slot: rounded where the task starts or ends, pointed where it runs on. */
export function outlineOf({ left, right, slot, isClippedLeft, isClippedRight }: Bar): string {
  const start = left - slot.left + INSET;
  const end = right - slot.left - INSET;
  const bottom = BAR_HEIGHT - INSET;
  const corner = Math.min(CORNER, (end - start) / 2);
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
  const leftSide = side(start, start + corner, bottom, INSET, isClippedLeft);
  return `M${start + corner} ${INSET}H${end - corner}${rightSide}H${start + corner}${leftSide}Z`;
}

interface Places {
  iconLeft: number;
  isIconOnBar: boolean;
  /** Around the label. */
  paddingLeft: number;
  paddingRight: number;
}

/** Where in its slot a bar's icon and label go. A bar too thin for the icon has it alongside. */
export function placesOf({ left, right, slot, label }: Bar, hasIcon: boolean): Places {
  const iconRoom = hasIcon ? sizes.iconSmall + spacing.xs : 0;
  if (label === 'inside') {
    const paddingLeft = spacing.md + iconRoom;
    return { iconLeft: spacing.md, isIconOnBar: true, paddingLeft, paddingRight: spacing.sm };
  }
  const width = right - left;
  const isIconOnBar = width >= ICON_FITS_FROM;
  const iconInset = isIconOnBar ? (width - sizes.iconSmall) / 2 : width + spacing.xs;
  const labelInset = width + spacing.sm + (isIconOnBar ? 0 : iconRoom);
  return label === 'after'
    ? { iconLeft: iconInset, isIconOnBar, paddingLeft: labelInset, paddingRight: 0 }
    : {
        iconLeft: right - slot.left - iconInset - sizes.iconSmall,
        isIconOnBar,
        paddingLeft: 0,
        paddingRight: labelInset,
      };
}
