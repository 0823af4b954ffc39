import i18next from 'i18next';

import { getDeviceAdapters } from './deviceAdapters';
import { showToast } from '../stores/toastStore';

export async function copyText(text) {
  await getDeviceAdapters().clipboard.setText(text);
  showToast(i18next.t('common.copied'));
}

export function pasteText() {
  return getDeviceAdapters().clipboard.getText();
}
