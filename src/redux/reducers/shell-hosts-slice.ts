import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SliceStorage } from '../store/slice-storage';

const stateSchema = v.object({});

type State = v.InferOutput<typeof stateSchema>;

export const shellHostsStorage: SliceStorage<State> = {
  key: 'shellHosts',
  version: 1,
  isDisposable: false,
  schema: stateSchema,
};

const initialState: State = {};

export const shellHostsSlice = createSlice({
  name: 'shellHosts',
  initialState,
  reducers: {},
});
