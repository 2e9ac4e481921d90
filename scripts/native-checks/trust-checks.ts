import assert from 'node:assert/strict';
import {
  ANDROID_SOURCES,
  assertFileContains,
  findCaptures,
  NATIVE_PACKAGE,
  PACKAGE_IOS,
  PACKAGE_KOTLIN,
  readPlist,
  readText,
  type Checks,
} from './project-files';

// From SRSecurityPolicy.h of SocketRocket 0.7.1, which CocoaPods installs and npm does not.
const SOCKET_TRUST_SIGNATURE =
  '- (BOOL)evaluateServerTrust:(SecTrustRef)serverTrust forDomain:(NSString *)domain';

function assertInstalledBefore(path: string, startCall: string) {
  const [precedingText = ''] = readText(path).split(startCall);
  assertFileContains(path, startCall);
  assert(
    /^ *LanwardNetworking\.install\((this)?\)$/m.test(precedingText),
    `${path} must call LanwardNetworking.install() before ${startCall}`,
  );
}

/** Each of these mistakes would still compile. */
export const trustChecks: Checks = {
  'the socket policy overrides the trust selector of SRSecurityPolicy': () => {
    assertFileContains(
      `${PACKAGE_IOS}/LanwardSocketPolicy.h`,
      '@interface LanwardSocketPolicy : SRSecurityPolicy',
    );
    assertFileContains(
      `${PACKAGE_IOS}/LanwardSocketPolicy.m`,
      SOCKET_TRUST_SIGNATURE,
    );
  },

  'Android installs the trust rule before React Native loads': () => {
    assertInstalledBefore(
      `${ANDROID_SOURCES}/MainApplication.kt`,
      'loadReactNative(this)',
    );
  },

  'iOS installs the trust rule before React Native loads': () => {
    assertInstalledBefore(
      'ios/Lanward/AppDelegate.swift',
      'ReactNativeHost.shared',
    );
  },

  'App Transport Security admits a self-signed desktop at any address': () => {
    // iOS ignores NSAllowsArbitraryLoads beside a key such as NSAllowsLocalNetworking.
    assert.deepEqual(
      readPlist('ios/Lanward/Info.plist').NSAppTransportSecurity,
      { NSAllowsArbitraryLoads: true },
      'NSAppTransportSecurity must hold only NSAllowsArbitraryLoads',
    );
  },

  'iOS permits cleartext only in debug builds': () => {
    assert.match(
      readText(`${PACKAGE_IOS}/LanwardTLSRequest.m`),
      /LanwardIsCleartextPermitted\(.*\)\n{\n#if DEBUG\n[^#]*#else\n {2}return NO;\n#endif/,
      'LanwardIsCleartextPermitted must return NO in a release build',
    );
  },

  'iOS observes the notification that the pinning library posts': () => {
    const [name] = findCaptures(
      readText(`${PACKAGE_IOS}/LanwardPinSet.m`),
      /PinsDidChangeNotification = (@"\w+")/g,
    );
    assertFileContains(
      'node_modules/react-native-ssl-public-key-pinning/ios/SslPublicKeyPinning.mm',
      name,
    );
  },

  'both platforms report a mismatch in the text that JavaScript parses': () => {
    const [prefix] = findCaptures(
      readText('src/services/native/transport-adapter.ts'),
      /\/(\w+ sha256)\\\//g,
    );
    assertFileContains(`${PACKAGE_IOS}/LanwardPinSet.m`, `@"${prefix}/"`);
    // OkHttp's pin already starts with the algorithm.
    assertFileContains(
      `${PACKAGE_KOTLIN}/LeafKeyTrust.kt`,
      `"${prefix.replace('sha256', '$presentedPin')}"`,
    );
  },

  'R8 keeps the trust method that Android calls by reflection': () => {
    const source = readText(`${PACKAGE_KOTLIN}/LeafKeyTrust.kt`);
    const [packageName] = findCaptures(source, /^package (\S+)/gm);
    const [className] = findCaptures(source, /^internal class (\w+)/gm);
    assertFileContains(
      `${NATIVE_PACKAGE}/android/consumer-rules.pro`,
      `class ${packageName}.${className} {`,
    );
  },
};
