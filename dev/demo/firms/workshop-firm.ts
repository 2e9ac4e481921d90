import type { Firm } from './firm';
import { QUAY_SITE } from './quay-site';
import { STUDIO_FIRM } from './studio-firm';

/** A second desktop with the same LAN address as the first, at another site. */
export const WORKSHOP_FIRM: Firm = {
  desktopId: 'workshop-mac',
  desktopName: 'Workshop Mac',
  desktopLanHost: STUDIO_FIRM.desktopLanHost,
  desktopMeshHost: '100.84.20.5',
  sites: [QUAY_SITE],
  pastOutages: [
    {
      nodeId: 'quay-laser-cutter',
      daysAgo: 2,
      startTime: [15, 5],
      durationMinutes: 7,
    },
  ],
};
