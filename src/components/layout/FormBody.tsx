import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../themes';
import { SCROLL_VIEW_PROPS, useBodyStyle } from './body-layout';
import type { BodyProps } from './ScrollBody';

// Leaves room above the keyboard for the focused field's error and the next control.
const KEYBOARD_CLEARANCE = sizes.field + sizes.button;

export function FormBody({ gap = 'lg', centered, children }: BodyProps) {
  const bodyStyle = useBodyStyle(centered);
  return (
    <KeyboardAwareScrollView
      {...SCROLL_VIEW_PROPS}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      contentContainerStyle={[bodyStyle, { gap: spacing[gap] }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
