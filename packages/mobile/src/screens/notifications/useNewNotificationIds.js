import { useEffect, useEffectEvent, useState } from 'react';

import { useCanFetch } from '../../hooks/useCanFetch';
import { markNotificationsRead } from '../../services/api/notifications';
import { reportUnexpectedError } from '../../services/errors';
import { invalidateQueries } from '../../stores/queryCacheStore';

/**
 * Marks the listed notifications as read, which clears the bell on Home.
 * @returns {Set<string>} The IDs that were unread during this visit, so that they keep their mark until it ends.
 */
export function useNewNotificationIds(notifications) {
  const [markedIds, setMarkedIds] = useState([]);
  const unreadIds = notifications.filter(({ id, isRead }) => !isRead && !markedIds.includes(id)).map(({ id }) => id);
  const [newestUnreadId] = unreadIds;
  const canFetch = useCanFetch();

  const markUnreadAsRead = useEffectEvent(() =>
    markNotificationsRead(newestUnreadId).then(() => {
      setMarkedIds((ids) => [...ids, ...unreadIds]);
      invalidateQueries();
    }, reportUnexpectedError),
  );
  useEffect(() => {
    if (canFetch && newestUnreadId) {
      markUnreadAsRead();
    }
  }, [canFetch, newestUnreadId]);

  return new Set([...markedIds, ...unreadIds]);
}
