// The entry point of debug builds on a phone. Release builds start from index.js.
import { createNativePhone } from '../src/services/native';
import { launchApp } from '../src/launch-app';
import { createLocalPushChannel } from './local-push-channel';

const phone = createNativePhone();
const pushChannel = createLocalPushChannel(phone);
const runtime = launchApp({ phone, pushChannel });

pushChannel.connectStore(runtime.store);
