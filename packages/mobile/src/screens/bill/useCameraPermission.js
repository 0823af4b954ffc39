import { useEffect, useState } from 'react';

import { getDeviceAdapters } from '../../services/deviceAdapters';
import { reportUnexpectedError } from '../../services/errors';
import { useConnectivityStore } from '../../stores/connectivityStore';

/** `permission` is null until known, and is read again when the customer returns from the phone's settings. */
export function useCameraPermission() {
  const { scanner } = getDeviceAdapters();
  const [permission, setPermission] = useState(null);
  const isForeground = useConnectivityStore((state) => state.isForeground);

  useEffect(() => {
    if (isForeground) {
      scanner.getPermission().then(setPermission, reportUnexpectedError);
    }
  }, [scanner, isForeground]);

  return {
    permission,
    requestPermission: () => scanner.requestPermission().then(setPermission, reportUnexpectedError),
    openSettings: scanner.openSettings,
  };
}
