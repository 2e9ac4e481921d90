import { Platform } from 'react-native';
import { discoveryAdapter } from '../../src/services/native/discovery-adapter';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent } from './support/native-events';

const { RNZeroconf } = nativeModules;

const SERVICE = {
  name: 'Rack 1.2',
  host: 'rack.local.',
  port: 22,
  addresses: ['10.0.0.5', 'fe80::5'],
  txt: { model: 'R640' },
};

const NATIVE_ERRORS = Platform.select({
  ios: {
    denied: { domain: 'DNSSD', code: -65570 },
    failed: { domain: 'DNSSD', code: -65555 },
  },
  android: {
    denied: { domain: 'NsdManager', code: 7 },
    failed: { domain: 'NsdManager', code: 4 },
  },
});

function startBrowse(serviceType = '_ssh._tcp') {
  const handlers = { onService: jest.fn(), onError: jest.fn() };
  const stop = discoveryAdapter.browse(serviceType, handlers);
  return { ...handlers, stop, scanId: RNZeroconf.scan.mock.lastCall[0] };
}

test('splits the service type into the name and the protocol', () => {
  startBrowse('_sftp-ssh._tcp');

  expect(RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
    'sftp-ssh',
    'tcp',
    'local.',
  ]);
});

test('reports a service only to the browse that found it', () => {
  const sshBrowse = startBrowse('_ssh._tcp');
  const httpBrowse = startBrowse('_http._tcp');

  emitNativeEvent('RNZeroconfResolved', {
    ...SERVICE,
    fullName: 'rack.local._ssh._tcp',
    scanId: sshBrowse.scanId,
  });

  expect(sshBrowse.onService.mock.calls).toEqual([[SERVICE]]);
  expect(httpBrowse.onService).not.toHaveBeenCalled();
});

test.each(['denied', 'failed'])('reports a %s browse', reason => {
  const { onError, scanId } = startBrowse();

  emitNativeEvent('RNZeroconfError', { ...NATIVE_ERRORS[reason], scanId });

  expect(onError.mock.calls).toEqual([[reason]]);
});

test('does not fail the browse when one service does not resolve', () => {
  const { onError, scanId } = startBrowse();

  emitNativeEvent('RNZeroconfError', {
    domain: 'RNZeroconf',
    code: 'TIMEOUT',
    serviceName: 'Printer',
    scanId,
  });

  expect(onError).not.toHaveBeenCalled();
});

test('stops the native scan and drops late results', () => {
  const { onService, stop, scanId } = startBrowse();

  stop();
  emitNativeEvent('RNZeroconfResolved', { ...SERVICE, scanId });

  expect(RNZeroconf.stop.mock.lastCall[0]).toBe(scanId);
  expect(onService).not.toHaveBeenCalled();
});
