import { startApp } from '../../src/store/actions/appActions';
import { startSession } from '../../src/store/actions/sessionActions';
import { createAppStore } from '../../src/store/createAppStore';
import { selectReplica } from '../../src/store/slices/replicaSlice';
import { selectAccountId } from '../../src/store/slices/sessionSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTransport } from './transport';

/**
 * A running app with the real store and sync engine, on SQLite.
 * @param {object} options
 * @param {number} options.clockError Device time minus true time.
 * @param {boolean} options.hasStableClock False when `clockError` can change during the run.
 */
export function createSimulatedDevice({ backend, random, pageSize, ...options }) {
  const clock = { now: () => backend.now() + device.clockError };
  const services = createFakeServices({ api: {}, clock });
  services.crypto.createId = random.drawId;
  let store;
  let killProcess;

  function recordTimeReading(sentAt) {
    device.timeReading = { sentAt, receivedAt: backend.now() };
  }

  function launchProcess() {
    let isAlive = true;
    device.transport = createTransport({
      backend,
      pageSize,
      connectivity: services.connectivity,
      onPageDelivered: (sentAt) => device.isWritable && recordTimeReading(sentAt),
    });
    store = createAppStore({
      ...services,
      server: device.transport.service,
      database: {
        ...services.database,
        runTransaction: (statements) => isAlive && services.database.runTransaction(statements),
      },
    });
    const stopApp = store.dispatch(startApp());
    killProcess = () => {
      isAlive = false;
      stopApp();
    };
  }

  const device = {
    ...options,
    services,
    isWritable: true,
    /** The true times around the latest response that told the device the server's time. */
    timeReading: null,
    dispatch: (action) => store.dispatch(action),
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    isSignedIn: () => device.select(selectAccountId) !== null,
    listQueuedEdits: () => [...device.select(selectReplica).editQueue.values()],
    stop: () => killProcess(),

    /** Returns the visible records in id order, without the fields that the server sets. */
    listRecords() {
      return [...device.select(selectReplica).collections]
        .flatMap(([collectionKey, collection]) =>
          [...collection.values()].map(({ updatedAt, ownerId, ...record }) => ({
            entityType: collectionKey.split('/')[0],
            ...record,
          })),
        )
        .sort((first, second) => (first.id < second.id ? -1 : 1));
    },
    setWritable(isWritable) {
      device.isWritable = isWritable;
      services.database.setWritable(isWritable);
    },
    /** The old process gets no further response and stores nothing more. */
    restart() {
      killProcess();
      launchProcess();
    },
    async signIn() {
      device.setWritable(true);
      const sentAt = backend.now();
      await device.dispatch(startSession(await backend.createSession()));
      recordTimeReading(sentAt);
    },
  };

  launchProcess();
  return device;
}
