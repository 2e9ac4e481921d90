import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SliceStorage } from '../store/slice-storage';

const stateSchema = v.object({});

type State = v.InferOutput<typeof stateSchema>;

export const scanHistoryStorage: SliceStorage<State> = {
  key: 'scanHistory',
  version: 1,
  isDisposable: true,
  schema: stateSchema,
};

const initialState: State = {};

export const scanHistorySlice = createSlice({
  name: 'scanHistory',
  initialState,
  reducers: {},
});
