// The entry point of debug builds on a phone. Release builds start from index.js.
import { launchApp } from '../src/launch-app';
import { createNativePhone } from '../src/services/native';

const phone = createNativePhone();

launchApp({ phone });
