import { createBackoff } from './backoff';

/**
 * Keeps the change socket open, and reconnects with backoff.
 * @param {object} options
 * @param {(version: number) => void} options.onVersion
 * @param {() => void} options.onInterrupted Called when the socket closes or cannot be opened.
 * @returns {() => void} Closes the socket for good.
 */
export function subscribeToChanges({ server, getAccessToken, onVersion, onInterrupted }) {
  const backoff = createBackoff(connect);
  let isSubscribed = true;
  let closeSocket = null;

  function handleMessage({ version }) {
    if (!isSubscribed) return;
    backoff.reset();
    onVersion(version);
  }

  function handleInterruption() {
    if (!isSubscribed) return;
    backoff.scheduleRetry();
    onInterrupted();
  }

  function connect() {
    getAccessToken()
      .then((accessToken) => {
        if (!isSubscribed) return;
        closeSocket = server.openSocket({
          accessToken,
          onMessage: handleMessage,
          onClose: handleInterruption,
        });
      })
      .catch(handleInterruption);
  }

  connect();
  return function unsubscribe() {
    isSubscribed = false;
    backoff.reset();
    closeSocket?.();
  };
}
