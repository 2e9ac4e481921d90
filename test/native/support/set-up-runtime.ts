import { NativeModules } from 'react-native';
import { nativeModules } from './fake-native-modules';

// The preset replaces these modules whole; the tests run their JavaScript.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

Object.assign(NativeModules, nativeModules);

// Installs React Native's XMLHttpRequest, fetch, WebSocket, URL and AbortController over Node's.
jest.requireActual('react-native/Libraries/Core/setUpXHR');

// Node has these, and Hermes does not.
delete globalThis.crypto;
delete globalThis.structuredClone;
delete globalThis.TextDecoder;
delete Array.prototype.toSorted;
delete String.prototype.isWellFormed;
delete String.prototype.toWellFormed;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;

// Without it, react-native-get-random-values assumes a remote debugger and uses `Math.random`.
globalThis.nativeCallSyncHook = () => {};

// With this variable set, react-native-mmkv never calls its native objects.
delete process.env.JEST_WORKER_ID;
