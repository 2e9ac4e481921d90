import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createRuntime } from './redux';

/**
 * Starts the runtime and registers the root component. The runtime is created outside React,
 * because Android runs a background refresh without mounting any view.
 */
export function launchApp(options: Parameters<typeof createRuntime>[0]) {
  const runtime = createRuntime(options);

  function Root() {
    return <App runtime={runtime} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  return runtime;
}
