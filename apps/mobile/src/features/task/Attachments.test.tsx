import { type Attachment, LIMITS, type Task } from '@baton/domain';
import axios, { isAxiosError } from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { type Acme, newAcme } from '@/testing/people';
import { eventually, openAs, press, setUpPhone } from '@/testing/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { serverUrl } = setUpPhone();
let acme: Acme;
let task: Task;
beforeEach(async () => {
  for (const entry of Paths.cache.list()) entry.delete();
  acme = await newAcme(serverUrl());
  task = await acme.addTask('Order toner');
});

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));
const namesOnDisk = () => filesIn(Paths.cache).map(({ name }) => name);
const openTask = () => openAs(acme.alena, `/task/${task.id}`);

const MULTIPART = 'multipart/form-data; boundary=edge';
const multipart = (name: string, text: string) =>
  `--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n${text}\r\n--edge--`;

describe('a picked copy is deleted', () => {
  const copy = () => new File(Paths.cache, 'offer.txt');
  let beforeSending: () => Promise<unknown>;

  // React Native reads a form's file from the disk while it sends the request.
  beforeAll(() => {
    axios.interceptors.request.use(async (request) => {
      if (!(request.data instanceof FormData)) return request;
      await beforeSending();
      request.headers.setContentType(MULTIPART);
      return { ...request, data: multipart(copy().name, await copy().text()) };
    });
  });

  async function pick(size = 5) {
    const { uri, name } = copy();
    copy().write('Offer');
    const assets = [{ uri, name, size, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    await openTask();
    await press('Add a file');
  }

  test('once it is uploaded', async () => {
    beforeSending = async () => undefined;
    await pick();
    await eventually(acme.records, { attachments: [{ fileName: 'offer.txt', sizeBytes: 5 }] });
    await waitFor(() => expect(namesOnDisk()).toEqual([]));
  });

  test('when the server refuses it', async () => {
    beforeSending = () => acme.alena.api.delete(`/tasks/${task.id}`);
    await pick();
    await screen.findByText('The file was not attached');
    await waitFor(() => expect(namesOnDisk()).toEqual([]));
  });

  test('when it is too large to send', async () => {
    await pick(LIMITS.attachmentBytes + 1);
    await screen.findByText('A file can be at most 25 MB.');
    await waitFor(() => expect(namesOnDisk()).toEqual([]));
  });
});

describe('a download', () => {
  let attachment: Attachment;
  let halfway: () => Promise<unknown>;

  beforeEach(async () => {
    const headers = { 'content-type': MULTIPART };
    const url = `/tasks/${task.id}/attachments`;
    attachment = (await acme.alena.api.post(url, multipart('offer.txt', 'Offer'), { headers }))
      .data;
    halfway = async () => undefined;
    // The system's downloader, as documented: a refusal has no body, and a break leaves a part.
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (from, to, options) => {
      const { data } = await axios.get(from, { headers: options?.headers }).catch((error) => {
        throw isAxiosError(error) ? new Error(`response has status ${error.status}`) : error;
      });
      const file = to as File;
      file.write(data.slice(0, 2));
      options?.onProgress?.({ bytesWritten: 2, totalBytes: data.length });
      await halfway();
      file.write(data);
      return file;
    });
    await openTask();
  });

  test('shows its progress, is shared from the disk, and goes at sign-out like an export', async () => {
    halfway = () => screen.findByText('Opening, 40%');
    await press(/^offer\.txt/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
    expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe('Offer');

    act(() => router.push('/subscription'));
    await press('Export tasks as CSV');
    await waitFor(() =>
      expect(namesOnDisk()).toEqual(['offer.txt', expect.stringMatching(/csv$/)]),
    );

    act(() => router.push('/settings'));
    await press('Sign out');
    await screen.findByRole('radio', { name: /Keep account/ });
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await screen.findByRole('button', { name: 'Sign in' });
    expect(namesOnDisk()).toEqual([]);
  });

  test('that breaks off leaves no part behind', async () => {
    halfway = () => Promise.reject(new Error('Connection reset'));
    await press(/^offer\.txt/);
    await screen.findByText(/^This needs a connection/);
    expect(namesOnDisk()).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('that is refused names the cause', async () => {
    const row = await screen.findByRole('button', { name: /^offer\.txt/ });
    const download = jest.mocked(File.downloadFileAsync).getMockImplementation()!;
    jest.mocked(File.downloadFileAsync).mockImplementationOnce(async (...request) => {
      await acme.alena.api.delete(`/attachments/${attachment.id}`);
      return download(...request);
    });
    fireEvent.press(row);
    await screen.findByText('This no longer exists.');
    expect(namesOnDisk()).toEqual([]);
  });
});
