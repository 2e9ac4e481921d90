import type { StartListener } from '../store/store-types';

export const startWidgetListener: StartListener = () => [];
