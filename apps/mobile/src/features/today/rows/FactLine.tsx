import { Fragment, type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { type ColorName } from '@/theme';

/** Anything falsy is left out. */
export type Fact = string | { text: string; color: ColorName } | false | null | undefined;

/** A fact up to this long fits a line of the smallest phone, so it need never be split. */
const LONGEST_UNBROKEN = 20;

/** Only a long answer gets this far, and the task's own screen has all of it. */
const MOST_LINES = 6;

function unbroken(text: string): string {
  return text.length > LONGEST_UNBROKEN ? text : text.replaceAll(' ', '\u00A0');
}

export function FactLine({ facts }: { facts: Fact[] }): ReactNode {
  const shown = facts.flatMap((fact) => fact || []);
  if (shown.length === 0) return null;
  return (
    <Text variant="detail" color="textMuted" numberOfLines={MOST_LINES}>
      {shown.map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && '\u00A0· '}
          {typeof fact === 'string' ? (
            unbroken(fact)
          ) : (
            <Text variant="detail" color={fact.color}>
              {unbroken(fact.text)}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}
