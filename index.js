// The native Phone comes first, because it installs `crypto.getRandomValues`.
import { createNativePhone } from './src/services/native';
import { launchApp } from './src/launch-app';

const phone = createNativePhone();

launchApp({ phone });
