import { type ReactNode } from 'react';

import { Button, Card, Text, useCopyToast } from '@/components/ui';
import { useT } from '@/i18n';
import { groupCode } from '@/lib/groupCode';
import { shareText, writeClipboard } from '@/native/share';

interface Props {
  code: string;
  /** A link that holds the code; it is then what gets passed on. */
  url?: string;
  explanation: string;
}

export function SecretCode({ code, url, explanation }: Props): ReactNode {
  const t = useT();
  const report = useCopyToast();

  return (
    <>
      <Card>
        <Text testID="secret-code" variant="heading" centered selectable tabular>
          {groupCode(code)}
        </Text>
        {url ? (
          <Text variant="detail" color="textMuted" centered selectable>
            {url}
          </Text>
        ) : null}
      </Card>
      <Text variant="detail" color="textMuted">
        {explanation}
      </Text>
      <Button
        label={t(url ? 'settings.shareLink' : 'settings.copyCode')}
        variant="secondary"
        onPress={() => (url ? shareText(url) : writeClipboard(groupCode(code))).then(report)}
      />
    </>
  );
}
