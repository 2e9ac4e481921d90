import type { Tour, TourSection } from './tour';

async function visitPairing(tour: Tour) {
  const { app, t, getText, pressButton, fillField, visitStop } = tour;
  await visitStop('welcome', getText(t('pairing.welcome.tagline')));
  await pressButton(t('desktop.pair'));
  await visitStop('camera-primer', getText(t('pairing.camera.primer.title')));
  await pressButton(t('common.continue'));
  await visitStop('scanner', getText(t('pairing.scan.instruction')));

  await pressButton(t('pairing.enterManually'));
  await pressButton(t('pairing.pair'));
  await visitStop('manual-errors', getText(t('pairing.manual.codeError')));
  const { code, link } = app.server.getPairingOffer();
  const { hostname } = new URL(app.desktop.host.lanUrl);
  await fillField(t('pairing.manual.address'), hostname);
  await fillField(t('pairing.manual.code'), code);
  await visitStop('manual-pairing', getText(t('pairing.manual.addressHint')));
  await pressButton(t('pairing.pair'));
  await visitStop('fingerprint', getText(t('pairing.fingerprint.title')));
  await tour.closeModal();

  await app.restartApp();
  await app.phone.links.deliverUrl(link);
  await visitStop('pairing-link', getText(t('pairing.link.title')));
  await pressButton(t('pairing.pair'));
  await visitStop('lock-offer', getText(t('lock.offer.title')));
  await pressButton(t('common.notNow'));
  await visitStop('alerts-offer', getText(t('alerts.offer.title')));
}

async function visitNetworkTools(tour: Tour) {
  const { app, t, getText, pressButton, goBack, visitStop } = tour;
  await pressButton(t('desktop.checkNetwork'));
  await visitStop('no-wifi-name', getText(t('networkCheck.missingName.title')));
  await pressButton(t('networkCheck.missingName.allow'));
  await visitStop('network-check', getText('Studio'));

  await pressButton(t('scans.kind.discovery'));
  await visitStop('network-primer', getText(t('localNetwork.primer.title')));
  await pressButton(t('common.continue'));
  await visitStop('discovery', getText(t('discovery.searchAgain')));
  await getText(t('discovery.type._ssh._tcp')).click();
  await visitStop('service', getText(t('discovery.openPortCheck')));
  await tour.closeModal();
  await goBack();

  await pressButton(t('scans.kind.ports'));
  await pressButton(t('portCheck.submit'));
  await visitStop('port-check-error', getText(t('portCheck.hostError.empty')));
  await tour.fillField(t('portCheck.host'), '192.168.10.20');
  await pressButton(t('portCheck.submit'));
  const progress = t('scans.checkedCount', {
    checkedCount: 20,
    totalCount: 20,
  });
  await visitStop('port-check', getText(progress));

  await pressButton(t('scans.history.title'));
  await visitStop('history', getText(t('scans.history.title')));
  await getText('192.168.10.20').click();
  await visitStop('saved-result', getText('PostgreSQL'));
  await goBack();
  await goBack();
  await goBack();

  app.setLocation('offline');
  await visitStop('no-network', getText(t('networkCheck.joinHint')));
  await goBack();
  await visitStop('unpaired', getText(t('desktop.unpaired.title')));
}

export const UNPAIRED_SECTIONS: TourSection[] = [
  { name: 'pairing', options: {}, run: visitPairing },
  { name: 'tools', options: {}, run: visitNetworkTools },
];
