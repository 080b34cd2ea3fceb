import { EXPORT_KINDS, type ExportKind, MINUTE_MS } from '@baton/domain';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import { type ReactNode, useState } from 'react';

import { Group, ListRow, useErrorToast } from '@/components/ui';
import { callServer, selectMe, selectToday, useAppDispatch, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { handOverFile } from '@/native/files';

/** Decoding the answer may drop the byte order mark, by which a spreadsheet recognises UTF-8. */
const withByteOrderMark = (csv: string): string => csv.replace(/^\uFEFF?/, '\uFEFF');

export function DataExport(): ReactNode {
  const t = useT();
  const toastError = useErrorToast();
  const dispatch = useAppDispatch();
  const { companyId } = useAppSelector(selectMe);
  const today = useAppSelector(selectToday);
  const [isExporting, setExporting] = useState(false);

  async function exportAs(kind: ExportKind): Promise<void> {
    setExporting(true);
    const url = `/companies/${companyId}/exports/${kind}`;
    await dispatch(callServer<string>({ url, timeout: MINUTE_MS }))
      .then(({ data }) => handOverFile(`${kind}-${today}.csv`, 'text/csv', withByteOrderMark(data)))
      .catch(toastError);
    setExporting(false);
  }

  return (
    <Group caption={t('subscription.export.caption')}>
      {EXPORT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={IconDownload}
          label={t(`subscription.export.${kind}`)}
          disabled={isExporting}
          onPress={() => exportAs(kind)}
        />
      ))}
    </Group>
  );
}
