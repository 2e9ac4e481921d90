import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SliceStorage } from '../store/slice-storage';
import { hostPaired, hostUnpaired } from './pairings-slice';

const settingsSchema = v.object({
  appLock: v.boolean(),
  theme: v.picklist(['dark', 'light', 'system']),
  language: v.picklist(['system', 'en', 'es']),
  selectedHostId: v.nullable(v.string()),
  /** Consent holds only for the provider that the desktop named when it was given. */
  aiConsentGiven: v.array(
    v.object({ hostId: v.string(), provider: v.string() }),
  ),
  vpnShortcutName: v.nullable(v.string()),
  vpnLink: v.nullable(v.string()),
  widgetHostId: v.nullable(v.string()),
  widgetPlaceId: v.nullable(v.string()),
  terminalFontSize: v.number(),
  /** One-time screens and offers that the user has already answered. */
  answeredPrompts: v.array(
    v.picklist([
      'welcome',
      'appLock',
      'notifications',
      'localNetwork',
      'vpnGuide',
    ]),
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type OneTimePrompt = Settings['answeredPrompts'][number];

export const settingsStorage: SliceStorage<Settings> = {
  key: 'settings',
  version: 1,
  isDisposable: false,
  schema: settingsSchema,
};

const initialState: Settings = {
  appLock: false,
  theme: 'dark',
  language: 'system',
  selectedHostId: null,
  aiConsentGiven: [],
  vpnShortcutName: null,
  vpnLink: null,
  widgetHostId: null,
  widgetPlaceId: null,
  terminalFontSize: 13,
  answeredPrompts: [],
};

function removeAiConsent(state: Settings, hostId: string) {
  state.aiConsentGiven = state.aiConsentGiven.filter(
    consent => consent.hostId !== hostId,
  );
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
    promptAnswered(state, action: PayloadAction<OneTimePrompt>) {
      if (!state.answeredPrompts.includes(action.payload)) {
        state.answeredPrompts.push(action.payload);
      }
    },
    aiConsentGranted(
      state,
      action: PayloadAction<{ hostId: string; provider: string }>,
    ) {
      removeAiConsent(state, action.payload.hostId);
      state.aiConsentGiven.push(action.payload);
    },
    aiConsentWithdrawn(state, action: PayloadAction<{ hostId: string }>) {
      removeAiConsent(state, action.payload.hostId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(hostPaired, (state, action) => {
        state.selectedHostId = action.payload.hostId;
      })
      .addCase(hostUnpaired, (state, { payload: { hostId } }) => {
        removeAiConsent(state, hostId);
        if (state.selectedHostId === hostId) {
          state.selectedHostId = null;
        }
        if (state.widgetHostId === hostId) {
          state.widgetHostId = null;
          state.widgetPlaceId = null;
        }
      }),
});

export const {
  settingsChanged,
  promptAnswered,
  aiConsentGranted,
  aiConsentWithdrawn,
} = settingsSlice.actions;
