import { subscribeToChanges } from './changeSignal';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribe(getAccessToken = async () => 'token') {
  const sockets = [];
  const onInterrupted = jest.fn();
  const server = {
    openSocket(options) {
      const close = jest.fn();
      sockets.push({ ...options, close });
      return close;
    },
  };
  const unsubscribe = subscribeToChanges({ server, getAccessToken, onVersion() {}, onInterrupted });
  return { sockets, onInterrupted, unsubscribe };
}

test('a closed socket is reopened with the current token', async () => {
  const getAccessToken = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
  const { sockets } = subscribe(getAccessToken);
  await jest.runAllTimersAsync();

  sockets[0].onClose();
  await jest.runAllTimersAsync();

  expect(sockets.map(({ accessToken }) => accessToken)).toEqual(['old', 'new']);
});

test('a token that cannot be had counts as an interruption, and is requested again', async () => {
  const getAccessToken = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('token');
  const { sockets, onInterrupted } = subscribe(getAccessToken);

  await jest.runAllTimersAsync();

  expect(onInterrupted).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('unsubscribing closes the socket for good', async () => {
  const { sockets, unsubscribe } = subscribe();
  await jest.runAllTimersAsync();

  unsubscribe();
  sockets[0].onClose();
  await jest.runAllTimersAsync();

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('unsubscribing before the token arrives opens no socket', async () => {
  const { sockets, unsubscribe } = subscribe();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(sockets).toEqual([]);
});
