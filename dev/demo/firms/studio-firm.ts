import {
  buildAttentionItem,
  buildIncident,
  buildMessage,
  MINUTE_MS,
  toIsoTime,
  type WireAttentionItem,
} from '../../../test/desktop';
import type { Firm } from './firm';
import { HARBOUR_SITE } from './harbour-site';
import { MILL_SITE } from './mill-site';
import { ORCHARD_SITE } from './orchard-site';
import { STUDIO_SITE } from './studio-site';

export const REPORTS_CONTAINER_ID = 'container-reports';
export const RESTART_APPROVAL_ID = 'approval-restart-reports';

function buildAttention(now: number): WireAttentionItem[] {
  return [
    buildAttentionItem({
      id: RESTART_APPROVAL_ID,
      label: 'Restart the reports container',
      nodeId: 'studio-web',
      detail: 'docker restart reports',
      expiresAt: toIsoTime(now + 45 * MINUTE_MS),
    }),
    buildAttentionItem({
      id: REPORTS_CONTAINER_ID,
      kind: 'container',
      label: 'reports',
      reason: 'highMemory',
      cpuPct: 12,
      memMb: 3890,
      nodeId: 'studio-web',
    }),
    buildAttentionItem({
      id: 'container-thumbnailer',
      kind: 'container',
      label: 'thumbnailer',
      reason: 'highCpu',
      cpuPct: 97,
      memMb: 410,
      nodeId: 'mill-nas',
    }),
  ];
}

export const STUDIO_FIRM: Firm = {
  desktopId: 'studio-mac',
  desktopName: 'Studio Mac',
  desktopLanHost: '192.168.10.5',
  desktopMeshHost: '100.84.10.5',
  sites: [STUDIO_SITE, HARBOUR_SITE, MILL_SITE, ORCHARD_SITE],
  pastOutages: [
    {
      nodeId: 'orchard-kennel-cam',
      daysAgo: 1,
      startTime: [16, 12],
      durationMinutes: 4,
    },
    {
      nodeId: 'studio-git',
      daysAgo: 2,
      startTime: [3, 7],
      durationMinutes: 26,
      response: {
        by: 'Priya Nair',
        note: 'Out of memory during the nightly repack. Rebooted it and doubled the swap.',
      },
    },
    {
      nodeId: 'mill-printer',
      daysAgo: 3,
      startTime: [11, 48],
      durationMinutes: 9,
    },
    {
      nodeId: 'harbour-xray',
      daysAgo: 4,
      startTime: [18, 31],
      durationMinutes: 52,
      response: {
        by: 'Tom Okafor',
        note: 'Unplugged during cleaning. Reception has plugged it back in.',
      },
    },
    {
      nodeId: 'orchard-booking',
      daysAgo: 6,
      startTime: [13, 20],
      durationMinutes: 14,
      response: {
        by: 'Priya Nair',
        note: 'The update failed its migration. Rolled it back.',
      },
    },
  ],
  buildCurrentIssues(now) {
    const incident = buildIncident({
      id: 'incident-mill-nas-volume',
      nodeId: 'mill-nas',
      title: 'Volume 91% full',
      severity: 'warning',
      state: 'acknowledged',
      openedAt: toIsoTime(now - 126 * MINUTE_MS),
      ackAt: toIsoTime(now - 118 * MINUTE_MS),
      ackBy: 'Tom Okafor',
    });
    const alert = buildMessage({
      id: 'message-mill-nas-volume',
      incidentId: incident.id,
      text: 'Volume 1 on mill-nas at Mill Street is 91% full, with 720 GB left. At the current rate it will be full in about nine days.',
      sentAt: incident.openedAt,
    });
    return {
      incidents: [incident],
      messages: [alert],
      attention: buildAttention(now),
    };
  },
};
