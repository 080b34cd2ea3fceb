import { LIMITS } from '@baton/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK_INSET } from '@/components/layout';
import { SubscriptionRequired } from '@/components/task';
import { Notice } from '@/components/ui';
import { useT } from '@/i18n';
import { floatingShadow, radii, spacing, useTheme } from '@/theme';

import { DraftEditor } from './DraftEditor';
import { SentenceField } from './SentenceField';
import { useCapture } from './useCapture';

/** Floats above the dock on every tab, and above the keyboard while that is open. */
export function CaptureBar(): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const belowBar = useSafeAreaInsets().bottom + DOCK_INSET;
  const flow = useCapture();
  const [hasJustCreated, setJustCreated] = useState(false);
  const raised = { ...floatingShadow, backgroundColor: colors.raised };

  function create(): void {
    setJustCreated(true);
    flow.create();
  }

  function discard(): void {
    setJustCreated(false);
    flow.discard();
  }

  return (
    <KeyboardStickyView offset={{ opened: belowBar }} style={styles.bar}>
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
            onEdit={flow.editDraft}
            onCreate={create}
            onDiscard={discard}
          />
        </View>
      ) : (
        <View style={[styles.capsule, raised]}>
          <SentenceField flow={flow} autoFocus={hasJustCreated} />
        </View>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, marginHorizontal: spacing.lg },
  card: { padding: spacing.md, borderRadius: radii.card },
  capsule: { borderRadius: radii.pill },
});
