import { getDeviceAdapters } from './deviceAdapters';

const MIME_TYPES = { csv: 'text/csv', ofx: 'application/x-ofx' };

/**
 * Opens the share sheet with a file that the server exported.
 * @param {{text: string, fileName: string, format: keyof typeof MIME_TYPES}} file `fileName` has no extension.
 */
export function shareExportFile({ text, fileName, format }) {
  return getDeviceAdapters().sharing.shareTextFile({
    // Decoding the response can drop the byte order mark, without which Excel misreads accents.
    text: format === 'csv' ? text.replace(/^\uFEFF?/, '\uFEFF') : text,
    fileName: `${fileName}.${format}`,
    mimeType: MIME_TYPES[format],
  });
}
