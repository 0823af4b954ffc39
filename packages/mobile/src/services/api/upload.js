import { sendRequest } from './client';
import { LONG_RUNNING_TIMEOUT_MS } from '../../constants/timing';

/**
 * @typedef {object} Upload
 * @property {Record<string, unknown>} fields Strings, and the `file` of a photo.
 * @property {(progress: number) => void} onProgress Receives the fraction sent, from 0 to 1.
 */

/**
 * Sends a multipart form.
 * @param {Parameters<typeof sendRequest>[0]} request
 * @param {Upload} upload
 */
export function sendUpload(request, { fields, onProgress }) {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  return sendRequest({
    ...request,
    data,
    timeout: LONG_RUNNING_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
