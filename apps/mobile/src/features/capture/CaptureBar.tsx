import { LIMITS } from '@baton/domain';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK_INSET } from '@/components/layout';
import { SubscriptionRequired } from '@/components/subscription';
import { FeedbackOutlet, Notice } from '@/components/ui';
import { useT } from '@/i18n';
import { KeyboardStickyView } from '@/native/keyboard/keyboardViews';
import { floatingShadow, radii, sizes, spacing, useTheme } from '@/theme';

import { DraftEditor } from './DraftEditor';
import { SentenceField } from './SentenceField';
import { useCapture } from './useCapture';

const FOCUS_RING = 2;

/** Floats above the dock on every tab, and above the keyboard while that is open. */
export function CaptureBar(): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const belowBar = useSafeAreaInsets().bottom + DOCK_INSET;
  const flow = useCapture();
  const [hasJustCreated, setJustCreated] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const isOnScreen = useIsFocused();
  const raised = { ...floatingShadow, backgroundColor: colors.raised };

  function create(): void {
    setJustCreated(true);
    flow.create();
  }

  function discard(): void {
    setJustCreated(false);
    setTyping(false);
    flow.discard();
  }

  return (
    <KeyboardStickyView
      // Rising with another field's keyboard would cover that field.
      enabled={isTyping || flow.draft !== null}
      offset={{ opened: belowBar }}
      style={styles.lane}
    >
      {isOnScreen && <FeedbackOutlet />}
      <View style={styles.bar}>
        {flow.isBlocked && (
          <View style={[styles.card, raised]}>
            <SubscriptionRequired />
          </View>
        )}
        {flow.isTooLong && (
          <Notice tone="danger" message={t('capture.tooLong', { max: LIMITS.sentence })} />
        )}
        {flow.draft ? (
          <View testID="capture-draft" style={[styles.card, raised]}>
            <DraftEditor
              draft={flow.draft}
              isBlocked={flow.isBlocked}
              linesLeft={flow.linesLeft}
              onEdit={flow.editDraft}
              onCreate={create}
              onDiscard={discard}
            />
          </View>
        ) : (
          <View style={[styles.capsule, raised, isTyping && { borderColor: colors.outline }]}>
            <SentenceField flow={flow} autoFocus={hasJustCreated} onTyping={setTyping} />
          </View>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  lane: { pointerEvents: 'box-none' },
  bar: { gap: spacing.sm, marginHorizontal: spacing.lg },
  card: { padding: spacing.md, borderRadius: radii.card },
  // A pill while the field has one line.
  capsule: {
    borderRadius: sizes.touch / 2 + spacing.xs,
    borderWidth: FOCUS_RING,
    borderColor: 'transparent',
  },
});
