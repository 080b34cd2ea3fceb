import { type Attachment, LIMITS, mayRemoveAttachment, type Task } from '@baton/domain';
import IconFile from '@tabler/icons-react-native/IconFile';
import IconPaperclip from '@tabler/icons-react-native/IconPaperclip';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactNode, useState } from 'react';

import {
  Group,
  IconButton,
  ListRow,
  Meter,
  useConfirm,
  useFeedbackActions,
  useToast,
} from '@/components/ui';
import {
  addressOnServer,
  callServer,
  queueWrite,
  recordsFetched,
  selectAttachments,
  selectMe,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { errorKey, useFormat, useT } from '@/i18n';
import { handOverDownload, type PickedFile, withPickedFile } from '@/native/files';

import { fileSizeOf } from './fileSize';
import { oldestOnTask } from './oldestOnTask';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export function Attachments({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const t = useT();
  const { toast, dismissToast } = useFeedbackActions();
  const dispatch = useAppDispatch();
  const attachments = oldestOnTask(useAppSelector(selectAttachments), task.id);
  const [upload, setUpload] = useState<{ label: string; progress: number } | null>(null);

  async function send(file: PickedFile): Promise<void> {
    const refuse = (failure: unknown): void =>
      toast({
        tone: 'danger',
        message: t('attachments.uploadFailed'),
        detail: t(errorKey(failure)),
      });
    if (file.sizeBytes > LIMITS.attachmentBytes) return refuse({ code: 'file_too_large' });

    // An earlier file's refusal would seem to be about this one.
    dismissToast();
    const label = t('attachments.uploading', { name: file.name });
    setUpload({ label, progress: 0 });
    const sending = callServer<Attachment>({
      method: 'POST',
      url: `/tasks/${task.id}/attachments`,
      data: file.form,
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setUpload({ label, progress }),
    });
    await dispatch(sending).then(
      ({ data }) => dispatch(recordsFetched({ attachments: [data] })),
      refuse,
    );
    setUpload(null);
  }

  if (!canEdit && attachments.length === 0) return null;
  return (
    <>
      <Group caption={t('attachments.title')}>
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} task={task} attachment={attachment} />
        ))}
        {canEdit && (
          <ListRow
            icon={IconPaperclip}
            label={upload?.label ?? t('attachments.add')}
            disabled={upload !== null}
            onPress={() => withPickedFile(send)}
          />
        )}
      </Group>
      {upload && <Meter label={upload.label} value={upload.progress} />}
    </>
  );
}

function AttachmentRow({ task, attachment }: { task: Task; attachment: Attachment }): ReactNode {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const canRemove = mayRemoveAttachment(useAppSelector(selectMe), task, attachment);
  const { id, fileName: name, sizeBytes } = attachment;
  const { size, unit } = fileSizeOf(sizeBytes);
  const [percent, setPercent] = useState<number | null>(null);

  function open(): void {
    const url = `/attachments/${id}`;
    const onProgress = (share: number): void => setPercent(Math.round(share * 100));
    const fetching = callServer<ArrayBuffer>({
      url,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    setPercent(0);
    handOverDownload({
      ...attachment,
      ...dispatch(addressOnServer(url)),
      onProgress,
      fetchWhole: async () => (await dispatch(fetching)).data,
    })
      .finally(() => setPercent(null))
      .catch((failure: unknown) =>
        toast({
          tone: 'danger',
          message: t('attachments.openFailed'),
          detail: t(errorKey(failure)),
        }),
      );
  }

  async function remove(): Promise<void> {
    const title = t('attachments.removeTitle', { name });
    if (await confirm({ title, confirmLabel: t('common.remove'), destructive: true })) {
      dispatch(queueWrite({ type: 'attachment.remove', attachmentId: id }));
    }
  }

  return (
    <ListRow
      icon={IconFile}
      label={name}
      subtitle={
        percent === null
          ? t(`attachments.sizes.${unit}`, { size: format.number(size) })
          : t('attachments.opening', { percent })
      }
      disabled={percent !== null}
      onPress={open}
      trailing={
        canRemove && (
          <IconButton icon={IconTrash} label={t('attachments.remove', { name })} onPress={remove} />
        )
      }
    />
  );
}
