import type { StartListener } from '../store/store-types';

export const startRecoveryListener: StartListener = () => [];
