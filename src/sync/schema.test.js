import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeDatabase } from '../../test/fakes/database';
import { createDevice } from '../../test/helpers/device';
import { listActionableTitles } from '../../test/helpers/plan';
import { loadApp, reconcileDevice } from '../store/actions/appActions';
import { selectDeviceState } from '../store/slices/deviceSlice';
import { selectReplica } from '../store/slices/replicaSlice';
import { selectSessionStatus } from '../store/slices/sessionSlice';
import { migrateDatabase } from './schema';

function createStoredDatabase(...extraStatements) {
  const script = readFileSync(path.join(__dirname, 'schema.version1.sql'), 'utf8');
  const statements = [...script.trim().split(';\n'), ...extraStatements];
  const database = createFakeDatabase();
  database.runTransaction(statements.map((sql) => ({ sql, parameterRows: [[]] })));
  return database;
}

async function loadDevice(database) {
  const device = await createDevice({ isSignedIn: false, services: { database } });
  device.services.connectivity.setOnline(false);
  device.dispatch(loadApp());
  return device;
}

test('a stored version 1 database opens whole', async () => {
  const device = await loadDevice(createStoredDatabase());

  const { editQueue, syncState } = device.select(selectReplica);
  expect(listActionableTitles(device)).toEqual(['Measure the walls 📐']);
  expect([...editQueue.keys()]).toEqual(['edit-b', 'edit-a']);
  expect(syncState.cursor).toBe(7);
  expect(device.select(selectDeviceState).hasOfferedNotifications).toBe(true);
});

test('a newer database is refused untouched', async () => {
  const database = createStoredDatabase('PRAGMA user_version = 1000');
  const runTransaction = jest.spyOn(database, 'runTransaction');

  const device = await loadDevice(database);
  await device.dispatch(reconcileDevice());

  expect(device.select(selectSessionStatus)).toBe('loadFailed');
  expect(runTransaction).not.toHaveBeenCalled();
});

test('a migration that fails leaves nothing behind, and can be repeated', () => {
  const database = createFakeDatabase();
  database.setWritable(false);
  expect(() => migrateDatabase(database)).toThrow('disk is full');

  database.setWritable(true);

  expect(migrateDatabase(database)).toEqual({ isNew: true });
});
