import { generateFleet } from '../../desktop';
import { buildOutageFleet } from '../incidents/incident-steps';
import type { Tour, TourSection } from './tour';

const LONG_PLACE_NAME =
  'Northern Regional Veterinary Hospital and Laboratories';
const LONG_NODE_NAME = 'core-switch-02.second-floor.east-wing.example.internal';

async function visitEmptyStates(tour: Tour) {
  const { t, getText, pressButton, selectTab, visitStop } = tour;
  await visitStop('no-nodes', getText(t('fleet.empty.nodes.title')));
  await selectTab(t('common.tab.incidents'));
  await visitStop('no-incidents', getText(t('incidents.empty.open.title')));
  await selectTab(t('common.tab.operations'));
  await visitStop('no-approvals', getText(t('operations.nothingWaiting')));
  await pressButton(t('operations.power.title'));
  await visitStop('no-outlets', getText(t('operations.power.empty.title')));
  await tour.goBack();
  await pressButton(t('onSite.title'));
  await visitStop('no-site', getText(t('onSite.unknownSite.noMatch')));
}

async function applyFaults(app, faults) {
  app.server.setFaults(faults);
  await app.dispatch('refreshAllDesktops');
}

async function visitOfflineStates(tour: Tour) {
  const { app, t, getText, pressButton, selectTab, visitStop } = tour;
  await getText('mill-nas').waitFor();

  await applyFaults(app, { offline: true });
  await visitStop('offline', getText(t('desktop.connectVpn')));
  await pressButton('design-imac');
  await visitStop('stale-node', getText(t('fleet.node.notConnected')));
  await tour.goBack();
  await selectTab(t('common.tab.operations'));
  await pressButton(t('operations.power.title'));
  await visitStop('stale-power', getText('Server UPS'));
  await tour.goBack();
  await pressButton(t('commands.approve.verb'));
  await getText(t('commands.approval.target')).waitFor();
  await pressButton(t('commands.approve.verb'));
  await visitStop('not-sent', getText(t('commands.notice.notSent')));
  await app.phone.storage.setFailures(['write']);
  await app.dispatch('settingsChanged', { vpnShortcutName: 'Mesh' });
  await selectTab(t('common.tab.incidents'));
  await visitStop('three-banners', getText(t('desktop.unsaved.title')));
  // The banners must leave the list within reach.
  await pressButton('Volume 91% full');
  await visitStop('stale-incident', getText(t('incidents.timeline.title')));
}

async function visitBlockedStates(tour: Tour) {
  const { app, t, getText, pressButton, visitStop } = tour;
  await getText('mill-nas').waitFor();

  await applyFaults(app, { licenceLapsed: true });
  await visitStop('no-licence', getText(t('failure.licenceInactive.advice')));
  await applyFaults(app, { licenceLapsed: false, otherCertificate: true });
  await visitStop('wrong-pin', getText(t('desktop.pinMismatchAdvice')));

  app.desktop.revokeDevice();
  await applyFaults(app, { otherCertificate: false });
  await visitStop('revoked', getText(t('failure.revoked.advice')));
  app.server.setFaults({ forbidReads: true, replyDelayMs: 2000 });
  await app.pairDesktop();
  await visitStop('loading', getText('Studio Mac'));
  await visitStop('never-loaded', getText(t('failure.forbidden.advice')));

  await app.phone.storage.setFailures(['open']);
  await app.restartApp();
  // The language setting is among the data that cannot be read.
  await visitStop('storage-failure', getText('cannot read its saved data'));
  await app.phone.storage.setFailures([]);
  await app.phone.secrets.clearItems();
  await pressButton('Retry');
  await visitStop('restored-backup', getText('Pair this phone again'));
}

/** 40 sites, and an outage at one more whose names are long. */
function buildLargeFleet() {
  const fleet = generateFleet({
    nodeCount: 1200,
    placeCount: 40,
    messageCount: 200,
    openIncidentCount: 120,
    now: Date.now(),
  });
  const { places, nodes, incidents } = buildOutageFleet(3);
  places[0].name = LONG_PLACE_NAME;
  nodes[0].name = LONG_NODE_NAME;
  incidents[0].title = `${LONG_NODE_NAME} unreachable`;
  return {
    ...fleet,
    places: [...places, ...fleet.places],
    nodes: [...nodes, ...fleet.nodes],
    incidents: [...incidents, ...fleet.incidents],
  };
}

async function visitLargeFleet(tour: Tour) {
  const { page, app, t, getText, pressButton, selectTab, visitStop } = tour;
  await selectTab(t('fleet.segment.places'));
  await visitStop(
    'many-places',
    page.getByRole('tab', { name: t('fleet.segment.places'), selected: true }),
  );
  await selectTab(t('fleet.segment.nodes'));
  await pressButton(t('common.search'));
  await page.getByRole('searchbox').fill('veterinary');
  await visitStop('long-names', getText(LONG_NODE_NAME));
  await pressButton(LONG_NODE_NAME);
  await visitStop('long-node', getText(t('fleet.checks.title')));
  await app.phone.links.deliverUrl(
    'lanward://incident?hostId=studio-mac&id=incident-harbour-gw',
  );
  await visitStop('long-incident', getText(t('incidents.timeline.title')));
  await tour.goBack();
  await visitStop('many-incidents', getText(t('incidents.status.calling')));
}

export const STATE_SECTIONS: TourSection[] = [
  {
    name: 'empty',
    options: { paired: true, fleet: {} },
    run: visitEmptyStates,
  },
  { name: 'offline', options: { paired: true }, run: visitOfflineStates },
  { name: 'blocked', options: { paired: true }, run: visitBlockedStates },
  {
    name: 'large fleet',
    options: { paired: true, fleet: buildLargeFleet() },
    hasLongNames: true,
    run: visitLargeFleet,
  },
];
