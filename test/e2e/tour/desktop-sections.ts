import type { Tour, TourSection } from './tour';

async function fillPowerDialog({ t, pressButton, fillField }: Tour) {
  await pressButton(t('commands.powerCycle.verb'));
  await fillField(t('commands.typeName', { name: 'harbour-gw' }), 'harbour-gw');
}

async function visitOutage(tour: Tour) {
  const { app, t, getText, pressButton, selectTab, goBack, visitStop } = tour;
  const outageTitle = t('incidents.outage.title', { name: 'harbour-gw' });
  const acknowledgeAll = t('incidents.outage.acknowledgeAll', { count: 7 });
  app.setOutageActive(true);
  await selectTab(t('common.tab.incidents'));
  await visitStop('outage', getText(acknowledgeAll));
  await pressButton(acknowledgeAll);
  await visitStop(
    'acknowledge',
    tour.getConfirmButton(t('commands.acknowledge.verb')),
  );
  await tour.closeModal();
  await pressButton(outageTitle);
  await visitStop('incident', getText(t('incidents.timeline.title')));
  await goBack();
  await selectTab(t('incidents.segment.resolved'));
  await visitStop('resolved', getText(t('incidents.status.resolved')));
  await selectTab(t('incidents.segment.messages'));
  await visitStop('message-log', getText(t('common.time.today')));

  await selectTab(t('common.tab.fleet'));
  await visitStop('fleet', tour.getControl('button', 'harbour-gw'));
  await pressButton('harbour-gw');
  await visitStop('node', getText(t('fleet.checks.typical')));
  await fillPowerDialog(tour);
  await visitStop(
    'power-dialog',
    tour.getConfirmButton(t('commands.powerCycle.verb')),
  );
  await tour.closeModal();
  await pressButton(t('commands.mute.verb'));
  await visitStop('mute', getText(t('fleet.mute.duration.halfHour')));
  await tour.closeModal();
  await goBack();
  await selectTab(t('fleet.segment.places'));
  await visitStop('places', tour.getControl('button', 'Harbour Dental'));
  await pressButton('Harbour Dental');
  await visitStop('place', getText(t('fleet.section.issues')));

  await pressButton('harbour-gw');
  await fillPowerDialog(tour);
  await pressButton(t('commands.powerCycle.verb'));
  await visitStop('recovery', getText(t('operations.recovery.step.wasDown')));
}

async function visitOperations(tour: Tour) {
  const { app, t, getText, pressButton, goBack, visitStop } = tour;
  app.setOutageActive(true);
  await tour.selectTab(t('common.tab.operations'));
  await visitStop('operations', getText(t('operations.waitingForYou')));
  await pressButton(t('operations.attention.title'));
  await visitStop('attention', getText(t('operations.attention.approvals')));
  await pressButton(t('commands.approve.verb'));
  await visitStop('approve', tour.getConfirmButton(t('commands.approve.verb')));
  await tour.closeModal();
  await goBack();

  await pressButton(t('operations.power.title'));
  await visitStop('power', getText(t('operations.power.runningOnBattery')));
  await goBack();
  await pressButton(t('onSite.title'));
  await visitStop('on-site', tour.getControl('button', t('scans.checkAgain')));
  await goBack();

  await pressButton(t('assistant.title'));
  await visitStop('assistant-intro', getText(t('assistant.intro.reason')));
  await tour.fillField(
    t('assistant.composer.label'),
    t('assistant.suggestion.down'),
  );
  await pressButton(t('commands.askAssistant.verb'));
  await visitStop(
    'assistant-consent',
    tour.getConfirmButton(t('common.allow')),
  );
  await pressButton(t('common.allow'));
  await visitStop('assistant-answer', getText(t('assistant.step.pending')));
  await pressButton(t('commands.approveStep.verb'));
  await visitStop(
    'assistant-step',
    tour.getConfirmButton(t('commands.approveStep.verb')),
  );
}

export const DESKTOP_SECTIONS: TourSection[] = [
  { name: 'outage', options: { paired: true }, run: visitOutage },
  {
    name: 'operations',
    options: { paired: true, phone: { permissions: { location: 'granted' } } },
    run: visitOperations,
  },
];
