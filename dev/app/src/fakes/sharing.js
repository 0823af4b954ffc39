import { clipboard } from '@porteira/mobile/src/device/clipboard';

function downloadFile(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A page cannot create a PDF, so it saves the PDF's HTML. */
export const fakeSharing = {
  shareText: clipboard.setText,
  async sharePdf({ html, fileName }) {
    downloadFile(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
  },
  async shareTextFile({ text, fileName, mimeType }) {
    downloadFile(new Blob([text], { type: mimeType }), fileName);
  },
  deleteExpiredFiles() {},
};
