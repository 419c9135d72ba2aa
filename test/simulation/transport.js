import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/**
 * The `server` service of one app process. Requests, responses and change signals wait here until
 * the simulation moves or loses them, so the seed decides how the devices interleave.
 * @param {object} options
 * @param {(sentAt: number) => void} options.onPageDelivered Receives the true time of its request.
 */
export function createTransport({ backend, connectivity, pageSize, onPageDelivered }) {
  const exchanges = [];
  const sockets = new Set();

  function httpAdapter({ method, url, params, headers, data, signal }) {
    if (!connectivity.isOnline()) return Promise.reject(new Error('Network Error'));
    const request = {
      method: method.toUpperCase(),
      url,
      params: params && { ...params, limit: pageSize },
      authorization: headers.Authorization,
      body: data && JSON.parse(data),
    };
    return new Promise((resolve, reject) => exchanges.push({ request, signal, resolve, reject }));
  }

  function openSocket({ onMessage, onClose }) {
    const socket = { onMessage, onClose, sentVersion: null };
    sockets.add(socket);
    return () => sockets.delete(socket);
  }

  /** Moves the oldest exchange one hop, or else sends a signal. Returns false when idle. */
  async function deliverNext() {
    const [exchange] = exchanges;
    const socket = [...sockets].find(({ sentVersion }) => sentVersion !== backend.version);
    if (exchange?.response) {
      const { request, response, signal, sentAt, resolve } = exchanges.shift();
      resolve(response);
      await flushMicrotasks();
      if (request.method === 'GET' && response.status === 200 && !signal.aborted) {
        onPageDelivered(sentAt);
      }
    } else if (exchange) {
      exchange.sentAt = backend.now();
      exchange.response = await backend.sendRequest(exchange.request);
    } else if (socket) {
      socket.sentVersion = backend.version;
      socket.onMessage({ version: backend.version });
      await flushMicrotasks();
    }
    return Boolean(exchange ?? socket);
  }

  /** Fails the open requests, whether or not the server has answered them. */
  function loseExchanges() {
    for (const { request, response, reject } of exchanges.splice(0)) {
      if (!response && request.body?.edits) backend.delayedRequests.push(request);
      reject(new Error('timeout of 15000ms exceeded'));
    }
  }

  return {
    service: { url: 'https://api.thenly.example', httpAdapter, openSocket },
    deliverNext,
    loseExchanges,
    disconnect() {
      loseExchanges();
      for (const socket of [...sockets]) {
        sockets.delete(socket);
        socket.onClose();
      }
    },
  };
}
