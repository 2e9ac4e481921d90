import { launchApp } from './src/launch-app';
import { createNativePhone } from './src/services/native';

launchApp({ phone: createNativePhone() });
