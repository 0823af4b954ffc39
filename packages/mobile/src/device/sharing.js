import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

export const sharing = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    try {
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    } finally {
      file.delete();
    }
  },
};
