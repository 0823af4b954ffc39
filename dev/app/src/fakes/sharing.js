function downloadFile(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A page cannot create a PDF, so it saves the PDF's HTML. */
export const fakeSharing = {
  async sharePdf({ html, fileName }) {
    downloadFile(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
  },
};
