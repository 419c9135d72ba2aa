/** Keeps the open change-signal sockets. `findSession` maps an access token to its session. */
export function createSocketRegistry(findSession) {
  const sockets = new Set();

  function closeSocket(socket) {
    if (sockets.delete(socket)) socket.onClose?.();
  }

  function updateSocket(socket) {
    const version = findSession(socket.accessToken)?.account.data.version;
    if (version === undefined) {
      closeSocket(socket);
    } else if (sockets.has(socket) && version !== socket.sentVersion) {
      socket.sentVersion = version;
      socket.onMessage({ version });
    }
  }

  /** Sends new versions and closes unauthorized sockets, after the caller has returned. */
  function scheduleUpdate() {
    Promise.resolve().then(() => sockets.forEach(updateSocket));
  }

  return {
    scheduleUpdate,

    /** Returns a function that closes the socket without a call to `onClose`. */
    openSocket({ accessToken, onMessage, onClose }) {
      const socket = { accessToken, onMessage, onClose };
      sockets.add(socket);
      scheduleUpdate();
      return () => {
        sockets.delete(socket);
      };
    },
  };
}
