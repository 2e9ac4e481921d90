import { renderComponent } from '../support/render-component';
import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { Dialog, List, SettingsRow, Sheet } from '../../../src/components';
import { describePlatform } from '../support/describe-platform';

function MuteFlow() {
  const [step, setStep] = useState('sheet');
  return (
    <>
      <Sheet
        visible={step === 'sheet'}
        title="Mute for"
        scrollable={false}
        onClose={() => setStep('closed')}
      >
        <List
          data={['1 hour']}
          keyExtractor={label => label}
          renderItem={({ item }) => (
            <SettingsRow label={item} onPress={() => setStep('dialog')} />
          )}
        />
      </Sheet>
      <Dialog
        visible={step === 'dialog'}
        title="Mute mill-nas?"
        onCancel={() => setStep('closed')}
      />
    </>
  );
}

test('a dialog opened from a sheet outlasts the sheet', async () => {
  renderComponent(<MuteFlow />);

  fireEvent.press(screen.getByRole('button', { name: '1 hour' }));
  await waitForElementToBeRemoved(() => screen.getByText('Mute for'), {
    timeout: 10_000,
  });

  expect(screen.getByText('Mute mill-nas?')).toBeOnTheScreen();
});

describePlatform('ios', () => {
  test('a sheet’s list is not nested in the scroll view that renders the sheet', () => {
    const logError = jest.spyOn(console, 'error');

    // A real ScrollView provides this context, but Jest's mock of it does not.
    renderComponent(
      <ScrollView.Context value={{ horizontal: false }}>
        <MuteFlow />
      </ScrollView.Context>,
    );

    expect(logError).not.toHaveBeenCalled();
  });
});

test('only Android presents a native Modal', () => {
  renderComponent(<MuteFlow />);

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with busy=%s, the escape gesture cancels a dialog %d times',
  (busy, expectedCount) => {
    const onCancel = jest.fn();
    renderComponent(
      <Dialog
        visible
        title="Reboot?"
        confirm={{ label: 'Reboot', onPress: jest.fn(), busy }}
        onCancel={onCancel}
      />,
    );

    fireEvent(screen.getByText('Reboot?'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalledTimes(expectedCount);
  },
);
