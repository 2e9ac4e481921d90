import { StackActions, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '../types';

/** For a screen that can open from one of its own kind, whose params `navigate` would replace. */
export function usePushScreen() {
  const navigation = useNavigation();
  return <Name extends keyof StackRoutes>(
    name: Name,
    params: StackRoutes[Name],
  ) => {
    // The second half of a double tap arrives after the first has moved the focus.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
