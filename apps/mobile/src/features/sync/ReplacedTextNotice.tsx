import { type ReactNode, useState } from 'react';

import { Notice, Sheet, Text } from '@/components/ui';
import { discardReplacedText, selectReplacedTexts, useAppDispatch, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { KeptText } from './KeptText';

/** It has no Close: it goes with the last text, which would otherwise be lost unseen. */
export function ReplacedTextNotice({ title }: { title: string }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const texts = useAppSelector(selectReplacedTexts);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t('sync.updatedElsewhere', { title })}
        action={{ label: t('sync.review'), onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <Sheet title={t('sync.replacedTitle')} onClose={() => setOpen(false)}>
          <Text variant="detail" color="textMuted">
            {t('sync.replacedHint')}
          </Text>
          {texts.map((replaced) => (
            <KeptText
              key={replaced.text}
              caption={`${t(`taskFields.${replaced.field}`)} · ${replaced.taskTitle}`}
              text={replaced.text}
              onDiscard={() => dispatch(discardReplacedText(replaced))}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
