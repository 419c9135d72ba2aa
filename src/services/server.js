/** The server's address, and the transports that reach it. */
export function createServer(url) {
  return {
    url,
    httpAdapter: 'xhr',

    /** Returns a function that closes the socket. `onClose` also follows a failed connection. */
    openSocket({ accessToken, onMessage, onClose }) {
      const socketUrl = `${url.replace(/^http/, 'ws')}/sync/events`;
      const socket = new WebSocket(socketUrl, ['bearer', accessToken]);
      socket.onmessage = ({ data }) => onMessage(JSON.parse(data));
      socket.onclose = onClose;
      return function closeSocket() {
        // Android ignores `close` during the handshake, and opens the socket anyway.
        socket.onopen = () => socket.close();
        socket.close();
      };
    },
  };
}
