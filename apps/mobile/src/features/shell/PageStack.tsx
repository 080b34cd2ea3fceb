import { Stack } from 'expo-router';
import { type ReactNode } from 'react';

import { useTheme } from '@/theme';

import { Coverable, STACK_PRESENTATION } from './coveredPages';

export function PageStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={({ children }) => <Coverable>{children}</Coverable>}
      screenOptions={{
        headerShown: false,
        presentation: STACK_PRESENTATION,
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
}
