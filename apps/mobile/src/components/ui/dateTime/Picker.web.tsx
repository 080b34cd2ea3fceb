import { daySchema, timeOfDaySchema } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { radii, sizes, spacing, typography, useTheme } from '@/theme';

import { type PickerProps } from './types';

export function Picker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  // Typing a year passes through "0002", which must stay in the field without being reported.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const schema = mode === 'date' ? daySchema : timeOfDaySchema;
  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ?? value}
      onBlur={() => setHalfTyped(null)}
      onChange={({ target }) => {
        const isWhole = schema.safeParse(target.value).success;
        setHalfTyped(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
      }}
      style={{
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        height: sizes.touch,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.control,
        background: colors.fill,
        color: colors.text,
        colorScheme: scheme,
      }}
    />
  );
}
