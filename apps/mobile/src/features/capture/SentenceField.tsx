import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconPlayerStop from '@tabler/icons-react-native/IconPlayerStop';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { type ReactNode, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { useIsCramped } from '@/components/layout';
import { Glyph, IconButton, useToast } from '@/components/ui';
import { selectCaptureRequests, selectLanguage, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { useDictation } from '@/native/dictation';
import { sizes, spacing, typography, useTheme } from '@/theme';

import { fitToText, SENDS_ON_ENTER } from './growingField';
import { type CaptureFlow } from './useCapture';

const MOST_LINES = 4;

const FAULT_KEYS = {
  denied: 'capture.dictationDenied',
  failed: 'capture.dictationFailed',
} as const;

interface Props {
  flow: CaptureFlow;
  autoFocus: boolean;
  onTyping: (isTyping: boolean) => void;
}

export function SentenceField({ flow, autoFocus, onTyping }: Props): ReactNode {
  const t = useT();
  const toast = useToast();
  const { colors, scheme } = useTheme();
  const language = useAppSelector(selectLanguage);
  const dictation = useDictation((fault) =>
    toast({ message: t(FAULT_KEYS[fault]), tone: 'danger' }),
  );
  const invitation = useIsCramped() ? 'capture.label' : 'capture.placeholder';
  const prompt = flow.isExpired ? 'capture.paused' : invitation;
  const input = useRef<TextInput>(null);
  const requests = useAppSelector(selectCaptureRequests);
  const answeredRequests = useRef(requests);
  useEffect(() => {
    if (requests > answeredRequests.current) input.current?.focus();
    answeredRequests.current = requests;
  }, [requests]);

  const { text, setText, isParsing } = flow;
  const isEmpty = text.trim() === '';
  const send = (): void => void flow.send();

  function action(): ReactNode {
    if (isParsing)
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.text}
          style={styles.busy}
        />
      );
    if (dictation.isListening)
      return (
        <IconButton
          variant="accent"
          icon={IconPlayerStop}
          label={t('capture.stopDictation')}
          onPress={dictation.stop}
        />
      );
    if (isEmpty && dictation.isAvailable && !flow.isExpired)
      return (
        <IconButton
          variant="accent"
          icon={IconMicrophone}
          label={t('capture.dictate')}
          onPress={() => void dictation.start(language, setText)}
        />
      );
    return (
      <IconButton
        variant="accent"
        icon={IconArrowUp}
        label={t('common.send')}
        disabled={isEmpty || flow.isTooLong}
        onPress={send}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Glyph icon={flow.isExpired ? IconLock : IconPlus} color="textMuted" />
      <TextInput
        ref={input}
        testID="capture-field"
        aria-label={t('capture.label')}
        placeholder={t(dictation.isListening ? 'capture.listening' : prompt)}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        enterKeyHint="send"
        // A single-line field would drop the line breaks of a pasted list.
        multiline
        {...SENDS_ON_ENTER}
        autoFocus={autoFocus}
        value={text}
        // What is typed while the answer is on its way would not be in the draft.
        readOnly={isParsing}
        onChangeText={setText}
        onFocus={() => onTyping(true)}
        onBlur={() => onTyping(false)}
        onSubmitEditing={send}
        style={[styles.input, fitToText(text), { color: colors.text }]}
      />
      {action()}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs / 2,
    paddingLeft: spacing.md,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: sizes.touch + (MOST_LINES - 1) * typography.body.lineHeight,
    paddingVertical: (sizes.touch - typography.body.lineHeight) / 2,
    paddingHorizontal: spacing.xs,
    // The capsule around it shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  busy: { width: sizes.touch },
});
