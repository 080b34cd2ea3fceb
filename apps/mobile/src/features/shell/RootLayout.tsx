import { type ReactNode } from 'react';

import { FeedbackProvider } from '@/components/ui';
import { selectIsSessionRestored, selectLanguage, useAppSelector, usePreference } from '@/data';
import { I18nProvider } from '@/i18n';
import { KeyboardProvider } from '@/native/keyboard/keyboardViews';
import { GestureRoot } from '@/native/pointer/gestureRoot';
import { type Appearance, ThemeProvider } from '@/theme';

import { PageStack } from './PageStack';
import { StoreProvider } from './StoreProvider';

export function RootLayout(): ReactNode {
  return (
    <GestureRoot>
      <KeyboardProvider>
        <StoreProvider>
          <ThemedPages />
        </StoreProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

function ThemedPages(): ReactNode {
  const [appearance] = usePreference<Appearance>('appearance', 'system');
  const language = useAppSelector(selectLanguage);
  const isRestored = useAppSelector(selectIsSessionRestored);
  return (
    <ThemeProvider appearance={appearance}>
      {isRestored && (
        <I18nProvider language={language}>
          <FeedbackProvider>
            <PageStack />
          </FeedbackProvider>
        </I18nProvider>
      )}
    </ThemeProvider>
  );
}
