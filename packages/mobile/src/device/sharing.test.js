import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MINUTE_MS = 60_000;

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

async function shareCsv(text = 'Data;Valor') {
  await sharing.shareTextFile({ text, fileName: 'extrato.csv', mimeType: 'text/csv' });
  return getSharedFile();
}

async function shareReceipt() {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await sharing.sharePdf({ html: '<p>Pix</p>', fileName: 'comprovante.pdf' });
  return { printedFile };
}

test('shares a PDF under its own name', async () => {
  await shareReceipt();

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/comprovante\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test("leaves no copy in the printer's directory", async () => {
  const { printedFile } = await shareReceipt();

  expect(printedFile.exists).toBe(false);
});

test('keeps the file readable after the share sheet closes', async () => {
  const file = await shareCsv();

  expect(file.textSync()).toBe('Data;Valor');
});

test('deletes the file after 10 minutes', async () => {
  const file = await shareCsv();

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(file.exists).toBe(false);
});

test('deletes the file of a failed share', async () => {
  shareAsync.mockRejectedValueOnce(new Error('share in progress'));
  await expect(shareCsv()).rejects.toThrow('share in progress');

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(getSharedFile().exists).toBe(false);
});

test('keeps a later file of the same name when the first expires', async () => {
  await shareCsv('first');
  jest.advanceTimersByTime(9 * MINUTE_MS);
  const laterFile = await shareCsv('second');

  jest.advanceTimersByTime(MINUTE_MS);

  expect(laterFile.textSync()).toBe('second');
});

test('deletes the expired file of a process that ended before its timer', async () => {
  const file = await shareCsv();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);

  sharing.deleteExpiredFiles();

  expect(file.exists).toBe(false);
});
