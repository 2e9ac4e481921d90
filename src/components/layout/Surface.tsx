import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../buttons/Touchable';

/** A `label` is required whenever `onPress` may be set. */
export type OptionalPressProps =
  | { label: string; onPress?: () => void }
  | { label?: undefined; onPress?: undefined };

type SurfaceProps = OptionalPressProps & {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of cards and rows: a button when it has `onPress`, otherwise a plain view. */
export function Surface(props: SurfaceProps) {
  return props.onPress ? (
    <Touchable {...props} onPress={props.onPress} />
  ) : (
    <View style={props.style}>{props.children}</View>
  );
}
