let currentAdapters = null;

export function setDeviceAdapters(deviceAdapters) {
  currentAdapters = deviceAdapters;
}

/**
 * Returns the adapters that the entry point passed to `App`.
 * @returns {typeof import('../device/nativeAdapters').nativeAdapters}
 */
export function getDeviceAdapters() {
  return currentAdapters;
}
