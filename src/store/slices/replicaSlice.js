import { createAction } from '@reduxjs/toolkit';

import { applyChange, EMPTY_REPLICA } from '../../sync/replica';
import { accountOpened, signedOut } from './sessionSlice';

/** Its payload is a `ReplicaChange` that is already stored in SQLite. */
export const replicaChanged = createAction('replica/changed');

export const replicaSlice = {
  reducerPath: 'replica',
  // A plain reducer: the replica is already immutable, and Immer would traverse every record.
  reducer(replica = EMPTY_REPLICA, action) {
    if (replicaChanged.match(action)) return applyChange(replica, action.payload);
    if (accountOpened.match(action)) return applyChange(EMPTY_REPLICA, action.payload.change);
    if (signedOut.match(action)) return EMPTY_REPLICA;
    return replica;
  },
};

/** @returns {import('../../sync/replica').Replica} */
export function selectReplica(state) {
  return state.replica;
}
