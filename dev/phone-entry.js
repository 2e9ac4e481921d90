// The entry point of debug builds on a phone. Release builds start from index.js.
import { createNativePhone } from '../src/services/native';
import { launchApp } from '../src/launch-app';

const phone = createNativePhone();

launchApp({ phone });
