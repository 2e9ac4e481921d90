import { CommonActions } from '@react-navigation/native';

export function createFleetResetAction() {
  return CommonActions.reset({
    index: 0,
    routes: [{ name: 'Tabs', params: { screen: 'Fleet' } }],
  });
}
