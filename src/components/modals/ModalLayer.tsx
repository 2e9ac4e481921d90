import type { Context, ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../themes';
import { Concealable } from '../layout/Concealable';
import { StaleContent } from '../layout/StaleContent';

interface ModalLayerProps {
  label: string;
  scrim: 'dialogScrim' | 'sheetScrim';
  /** From 0 (hidden) to 1 (shown). */
  progress: SharedValue<number>;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

// Only React Native's strict API types declare this static.
const { Context: ScrollViewContext } = ScrollView as typeof ScrollView & {
  Context: Context<null>;
};

/** The scrim and keyboard-safe area under `Dialog` and `Sheet`. */
export function ModalLayer({
  label,
  scrim,
  progress,
  onRequestClose,
  children,
}: ModalLayerProps) {
  const backgroundColor = useTheme().colors[scrim];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const content = (
    <GestureHandlerRootView>
      <View
        style={styles.fill}
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor }, fadeStyle]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Concealable>
            <StaleContent isStale={false}>{children}</StaleContent>
          </Concealable>
        </KeyboardAvoidingView>
      </View>
    </GestureHandlerRootView>
  );

  // UIKit refuses to present a Modal while a sibling is presented or dismissing.
  // A window overlay is a plain view, so layers can follow and cover one another.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        {/* As in a Modal, a list here is not nested in the scroll view that renders the layer. */}
        <ScrollViewContext value={null}>{content}</ScrollViewContext>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
