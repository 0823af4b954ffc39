import i18next from 'i18next';

import { getDeviceAdapters } from './deviceAdapters';

/** A failure that the customer can be told about. Any other error is a defect. */
export class ExpectedError extends Error {
  /**
   * @param {string} kind `refused` for a 4xx from the server; otherwise a key of `errors` in common.json.
   * @param {{code?: string, message?: string, fields?: Record<string, string>, requestId?: string}} [details]
   */
  constructor(kind, { code, message, fields, requestId } = {}) {
    // The server's message can hold amounts, so it stays out of Error.message and crash reports.
    super(`operation failed: kind=${kind} code=${code}`);
    this.kind = kind;
    this.code = code;
    this.serverMessage = message;
    this.fields = fields ?? {};
    this.requestId = requestId;
  }
}

/** Returns what happened, in the customer's words. */
export function describeError(error) {
  if (error.kind !== 'refused') {
    return i18next.t(`errors.${error.kind ?? 'unexpected'}`);
  }
  return error.serverMessage;
}

/** Passes an error that the app did not foresee to crash reporting. */
export function reportUnexpectedError(error) {
  if (!(error instanceof ExpectedError)) {
    getDeviceAdapters().crashReporting.reportError(error);
  }
}
