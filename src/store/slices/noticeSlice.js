import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';

import { appBackgrounded } from './environmentSlice';
import { signedOut } from './sessionSlice';

/**
 * The toast that is showing. It offers Undo when it has `heldEditIds` or `undoDrafts`.
 * @typedef {object} Notice
 * @property {'success'|'info'|'deleted'|'error'} kind
 * @property {string} message
 * @property {string} [emphasis] The part of `message` that is set in bold.
 * @property {string[]} [heldEditIds] Queued edits that are not pushed while this notice shows.
 * @property {import('../../domain/drafts').Draft[]} [undoDrafts] Edits that revert the action.
 */

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: { current: null },
  reducers: {
    noticeShown: {
      prepare: (notice) => ({ payload: { ...notice, id: nanoid() } }),
      reducer: (_state, { payload: notice }) => ({ current: notice }),
    },
    noticeClosed: (state, { payload: noticeId }) =>
      state.current?.id === noticeId ? { current: null } : state,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, appBackgrounded), () => ({ current: null })),
  selectors: {
    selectNotice: (state) => state.current,
    selectFirstHeldEditId: (state) => state.current?.heldEditIds?.[0] ?? null,
  },
});

export const { noticeShown, noticeClosed } = noticeSlice.actions;
export const { selectNotice, selectFirstHeldEditId } = noticeSlice.selectors;
