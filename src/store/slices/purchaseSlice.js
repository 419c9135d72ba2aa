import { createSlice } from '@reduxjs/toolkit';

export const purchaseSlice = createSlice({ name: 'purchase', initialState: {}, reducers: {} });
