// A device can add a millisecond per edit to keep its own edits in order.
const TIMESTAMP_TOLERANCE = 1000;

/**
 * An edit that a user made. Its own timestamp is left out, so the oracle cannot rely on it.
 * @typedef {object} Write
 * @property {string} deviceName
 * @property {number} index Its position among the writes of all devices.
 * @property {number} earliestTime The bounds, in true time, within which the server must order it.
 * @property {number} latestTime
 * @property {boolean} wasRejected
 */

/** Records what the users did, and when the server received it. */
export function createHistory() {
  const writesById = new Map();
  let writeCount = 0;

  return {
    /** @returns {Write[]} */
    listWrites: () => [...writesById.values()],

    /**
     * A device knows the time at least as of its latest pull. A stable clock also measures the time
     * since then, and a changed one is bounded only by the edit's arrival.
     */
    recordWrites({ name, hasStableClock, timeReading }, edits, { startTime, endTime }) {
      const elapsedTime = hasStableClock ? startTime - timeReading.receivedAt : 0;
      for (const { id, timestamp, ...edit } of JSON.parse(JSON.stringify(edits))) {
        writesById.set(id, {
          ...edit,
          deviceName: name,
          index: writeCount++,
          earliestTime: timeReading.sentAt + elapsedTime,
          latestTime: hasStableClock ? endTime + TIMESTAMP_TOLERANCE : Infinity,
          wasRejected: false,
        });
      }
    },

    withdrawWrites(editIds) {
      editIds.forEach((editId) => writesById.delete(editId));
    },

    recordPush(edits, { status, data }, time) {
      for (const { id } of edits) {
        const write = writesById.get(id);
        if (write === undefined) throw new Error(`Edit ${id} was pushed, although it was undone`);
        if (status === 200) write.latestTime = Math.min(write.latestTime, time);
      }
      for (const { editId } of data.rejections ?? []) writesById.get(editId).wasRejected = true;
    },
  };
}
