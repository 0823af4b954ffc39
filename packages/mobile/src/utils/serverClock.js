let serverOffsetMs = 0;

/** Records the server's time from a response, because a phone's clock can be wrong. */
export function setServerTime(serverTime) {
  serverOffsetMs = new Date(serverTime).getTime() - Date.now();
}

/** Returns the server's current time as a timestamp. */
export function getServerTime() {
  return Date.now() + serverOffsetMs;
}
