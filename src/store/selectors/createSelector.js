import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * Keeps only the latest result. The default cache keeps one result for each value of a primitive
 * input, so a selector that reads the time would grow every minute.
 */
export const createSelector = createSelectorCreator(lruMemoize);
