import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// In points. Only iOS reads `margins`; Android takes them from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };

// On Android, shareAsync can resolve before the chosen app has read the file.
const FILE_RETENTION_MS = 10 * 60_000;

/** Each share has a subdirectory, named by its timestamp, so that it never replaces a file in use. */
function openShareDirectory(...subdirectoryNames) {
  const directory = new Directory(Paths.cache, 'outgoing-shares', ...subdirectoryNames);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteExpiredFiles() {
  for (const directory of openShareDirectory().list()) {
    if (Date.now() - Number(directory.name) >= FILE_RETENTION_MS) {
      directory.delete();
    }
  }
}

async function shareTemporaryFile({ fileName, mimeType }, writeFile) {
  const file = new File(openShareDirectory(String(Date.now())), fileName);
  try {
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    setTimeout(deleteExpiredFiles, FILE_RETENTION_MS);
  }
}

export const sharing = {
  shareText: (message) => Share.share({ message }),
  sharePdf: ({ html, fileName }) =>
    shareTemporaryFile({ fileName, mimeType: 'application/pdf' }, async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4_PAGE });
      await new File(uri).move(file, { overwrite: true });
    }),
  shareTextFile: ({ text, fileName, mimeType }) =>
    shareTemporaryFile({ fileName, mimeType }, (file) => file.write(text)),
  /** Call it at start-up, for the files of a process that ended before its timer. */
  deleteExpiredFiles,
};
