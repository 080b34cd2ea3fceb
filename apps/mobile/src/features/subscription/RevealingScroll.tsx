import { createContext, type ReactNode, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type View } from 'react-native';

import { useBottomInset } from '@/components/layout';
import { useReducedMotion } from '@/native/motion/reducedMotion';
import { spacing } from '@/theme';

interface Scrolling {
  /** Scrolls just far enough to show the whole of a view that lies below the screen's edge. */
  reveal(view: View): void;
  toTop(): void;
}

export const ScrollContext = createContext<Scrolling | null>(null);

export function RevealingScroll({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const paddingBottom = useBottomInset(false);
  const edge = useWindowDimensions().height - paddingBottom;
  const animated = !useReducedMotion();
  const scrolling = useMemo(
    (): Scrolling => ({
      reveal: (view) =>
        view.measureInWindow((_left, top, _width, height) => {
          const hidden = top + height - edge;
          if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden, animated });
        }),
      toTop: () => scroll.current?.scrollTo({ y: 0, animated }),
    }),
    [edge, animated],
  );
  return (
    <ScrollView
      ref={scroll}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <ScrollContext value={scrolling}>{children}</ScrollContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
