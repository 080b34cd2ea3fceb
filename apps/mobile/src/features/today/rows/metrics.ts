import { spacing } from '@/theme';

/** The ring or avatar that leads a row. */
export const LEADING_SIZE = 24;

/** From a card's edge to its rows' text. */
export const ROW_INDENT = spacing.lg + LEADING_SIZE + spacing.md;
