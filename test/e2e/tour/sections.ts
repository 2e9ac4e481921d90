import { DESKTOP_SECTIONS } from './desktop-sections';
import { MORE_SECTIONS } from './more-sections';
import { UNPAIRED_SECTIONS } from './unpaired-sections';

/** Every screen, with its main dialogs and sheets, on the demo's data. */
export const SCREEN_SECTIONS = [
  ...UNPAIRED_SECTIONS,
  ...DESKTOP_SECTIONS,
  ...MORE_SECTIONS,
];
