import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { type ReactNode } from 'react';

import { IconButton, TextField } from '@/components/ui';
import { useDraft } from '@/data';

interface Props {
  draftKey: string;
  label: string;
  sendLabel: string;
  maxLength: number;
  onSend: (text: string) => void;
}

/** A field with a send button, whose text survives leaving the screen. */
export function Composer({ draftKey, label, sendLabel, maxLength, onSend }: Props): ReactNode {
  const [text, setText] = useDraft(draftKey);
  const { length } = text.trim();
  const send = (): void => {
    onSend(text.trim());
    setText('');
  };
  return (
    <TextField
      label={label}
      hideLabel
      multiline
      ground="fill"
      limit={maxLength}
      value={text}
      onChangeText={setText}
      trailing={
        <IconButton
          icon={IconArrowUp}
          label={sendLabel}
          disabled={length === 0 || length > maxLength}
          onPress={send}
        />
      }
    />
  );
}
