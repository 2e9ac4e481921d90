const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/app/lanward`;
const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
const GRADLE = 'android/app/build.gradle';
const APP = 'ios/Lanward';
const WIDGETS = 'ios/LanwardWidgets';
const XCODE = 'ios/Lanward.xcodeproj/project.pbxproj';
const PACKAGE = 'modules/lanward-native';

/** The first `original` in `path` becomes `replacement`, and a failure must contain `expected`. */
export type Fault = [
  expected: string,
  path: string,
  original: string,
  replacement: string,
];

// prettier-ignore
export const SYNTAX_FAULTS: Fault[] = [
  ['Swift parses', `${WIDGETS}/CardView.swift`, 'family {', 'family {{'],
  ['Objective-C parses', `${PACKAGE}/ios/LanwardRequestHandler.mm`, '[task cancel]', '[task cancel'],
  ['Kotlin parses', `${KOTLIN}/MainActivity.kt`, 'setIntent(intent)', 'setIntent(intent'],
  ['XML parses', MANIFEST, '</activity>', ''],
  ['property lists parse', `${APP}/Info.plist`, '</array>', ''],
  ['catalogs parse', `${WIDGETS}/Localizable.xcstrings`, '"en",', '"en"'],
  ['the Xcode project parses', XCODE, 'objects = {', 'objects = {{'],
];

// A check stops at its first failure, so each of these faults targets a different check.
// prettier-ignore
export const WIRING_FAULTS: Fault[] = [
  ['project.pbxproj lacks 00CBB9F6', XCODE, 'mainGroup = 83', 'mainGroup = 00'],
  ['Autolinking for ios lacks lanward-native', 'react-native.config.js', '{}', "{ dependencies: { 'lanward-native': { platforms: { ios: null } } } }"],
  ['lacks getElapsedMs(): Double', `${PACKAGE}/android/src/main/java/app/lanward/nativemodule/LanwardNativeModule.kt`, '(): Double', '(): Long'],
  ['lacks - (void)reloadWidgets:', `${PACKAGE}/ios/LanwardNativeModule.mm`, 'reloadWidgets:', 'reloadWidget:'],
  ['lacks RCT_EXPORT_MODULE(LanwardRequestHandler)', `${PACKAGE}/ios/LanwardRequestHandler.mm`, 'MODULE(Lanward', 'MODULE('],
  ['6.4.7.patch is not applied', 'patches/react-native-tcp-socket+6.4.7.patch', '= 32', '= 33'],
  ['lacks - (BOOL)evaluateServerTrust:', `${PACKAGE}/ios/LanwardSocketPolicy.m`, 'forDomain:', 'forHost:'],
  ['MainApplication.kt must call', `${KOTLIN}/MainApplication.kt`, 'LanwardNetworking.install(this)', '// LanwardNetworking.install(this)'],
  ['AppDelegate.swift must call', `${APP}/AppDelegate.swift`, 'LanwardNetworking.install()', ''],
  ['must hold only NSAllowsArbitraryLoads', `${APP}/Info.plist`, 'NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'],
  ['must return NO in a release build', `${PACKAGE}/ios/LanwardTLSRequest.m`, '#if DEBUG', '#if 1'],
  ['lacks @"PinsDidChange"', `${PACKAGE}/ios/LanwardPinSet.m`, '@"SslPublicKeyPinning', '@"'],
  ['lacks @"PIN_MISMATCH sha256/"', `${PACKAGE}/ios/LanwardPinSet.m`, 'PIN_MISMATCH', 'BAD_PIN'],
  ['consumer-rules.pro lacks class', `${PACKAGE}/android/consumer-rules.pro`, 'LeafKeyTrust', 'LeafTrust'],
  ['lacks ios/LanwardWidgets/CardView.swift', XCODE, 'path = CardView.swift', 'path = Card.swift'],
  ['lacks assets/fonts/NotoSans-Bold.ttf', XCODE, '../assets/fonts', '../fonts'],
  ['UIAppFonts lacks NotoSans-Medium.ttf', `${APP}/Info.plist`, '<string>NotoSans-Medium.ttf</string>', ''],
  ['appiconset lacks missing.png', `${APP}/Images.xcassets/AppIcon.appiconset/Contents.json`, 'icon.png', 'missing.png'],
  ['embed phase lacks LanwardWidgets.appex', XCODE, 'path = LanwardWidgets.appex', 'path = Other.appex'],
  ['has unexpected app.other.widgets', XCODE, 'app.lanward.widgets', 'app.other.widgets'],
  ['MARKETING_VERSION of Lanward', XCODE, 'MARKETING_VERSION = ', 'MARKETING_VERSION = 9'],
  ['lacks withModuleName: "Lanward"', `${APP}/ReactNativeHost.swift`, '"Lanward"', '"Other"'],
  ['entitlements lacks group.app.lanward', `${WIDGETS}/LanwardWidgets.entitlements`, 'group.app', 'group.other'],
  ['CFBundleURLSchemes lacks lanward', `${APP}/Info.plist`, '>lanward<', '>other<'],
  ['NSBonjourServices lacks _ssh._tcp', `${APP}/Info.plist`, '<string>_ssh._tcp</string>', ''],
  ['differs from Info.plist in NSCameraUsageDescription', `${APP}/Info.plist`, 'the camera', 'a camera'],
  ['NSPrivacyTracking must be false', `${APP}/PrivacyInfo.xcprivacy`, '<false/>', '<true/>'],
  ['lacks applicationId "app.lanward"', GRADLE, 'applicationId "app', 'applicationId "com'],
  ['lacks versionName', GRADLE, 'versionName "', 'versionName "9'],
  ['lacks getMainComponentName', `${KOTLIN}/MainActivity.kt`, '"Lanward"', '"Other"'],
  ['assets.srcDir lacks assets/fonts', GRADLE, '../../assets', '../assets'],
  ['AndroidManifest.xml lacks lanward', MANIFEST, 'scheme="lanward"', 'scheme="other"'],
  ['lacks .widgets.StalenessReceiver', MANIFEST, '.widgets.StalenessReceiver', '.StalenessReceiver'],
  ['FleetWidgetReceiver lacks android.appwidget.provider', MANIFEST, 'appwidget.provider', 'appwidget.other'],
  ['lacks color/widget_cards', `${ANDROID}/res/drawable/widget_background.xml`, 'widget_card', 'widget_cards'],
  ['values-es/strings.xml lacks widget_unpaired', `${ANDROID}/res/values-es/strings.xml`, 'widget_unpaired', 'other'],
  ['lacks android.permission.WRITE_EXTERNAL_STORAGE', MANIFEST, 'WRITE_EXTERNAL_STORAGE', 'OTHER'],
  ['lacks android:allowBackup="false"', MANIFEST, 'allowBackup="false"', 'allowBackup="true"'],
  ["Swift's WidgetCard lacks staleAtMs", `${WIDGETS}/WidgetFile.swift`, 'var staleAtMs', 'var staleAt'],
  ["Kotlin's parseCard has unexpected staleAt", `${KOTLIN}/widgets/WidgetFile.kt`, '"staleAtMs"', '"staleAt"'],
  ['WidgetFile.swift lacks warning', `${WIDGETS}/WidgetFile.swift`, 'case warning', 'case warn'],
  ['lacks SUPPORTED_VERSION', `${KOTLIN}/widgets/WidgetFile.kt`, 'VERSION = ', 'VERSION = 9'],
  ['lacks = "widgets.json"', `${KOTLIN}/widgets/WidgetFile.kt`, 'widgets.json', 'widget.json'],
  ['lacks appGroupId', `${WIDGETS}/WidgetFile.swift`, 'group.app', 'group.other'],
  ['No view receives the card for systemLarge', `${WIDGETS}/CardView.swift`, '.systemSmall,', '.systemSmall, .systemLarge,'],
  ['LanwardWidgets lacks card.url', `${WIDGETS}/CardView.swift`, 'card.url', 'card.footer'],
  ['CardView.kt lacks card.headline', `${KOTLIN}/widgets/CardView.kt`, 'card.headline', 'card.title'],
  ['privacySensitive() is missing', `${WIDGETS}/LockScreenViews.swift`, '.privacySensitive()', ''],
];
