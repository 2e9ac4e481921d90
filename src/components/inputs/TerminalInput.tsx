import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../themes';
import type { TerminalKey } from '../../types';
import { TypingBuffer } from '../../utils';

export interface TerminalInputHandle {
  focus(): void;
  /** Call it when other input moves the cursor, so that the keyboard revises no earlier text. */
  reset(): void;
}

interface TerminalInputProps {
  ref: Ref<TerminalInputHandle>;
  label: string;
  onText: (text: string) => void;
  onKey: (key: TerminalKey) => void;
  /** Receives text with line breaks, such as a paste from the keyboard's own clipboard. */
  onMultilineText: (text: string) => void;
}

/** An invisible native field that holds the keyboard, and reports its edits as keystrokes. */
export function TerminalInput({
  ref,
  label,
  onText,
  onKey,
  onMultilineText,
}: TerminalInputProps) {
  const { isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [buffer] = useState(() => new TypingBuffer());
  const [text, setText] = useState(buffer.text);

  function resetText() {
    buffer.reset();
    setText(buffer.text);
  }

  function focusInput() {
    // Android's Back hides the keyboard and keeps the focus, after which `focus` does nothing.
    if (!Keyboard.isVisible()) {
      inputRef.current?.blur();
    }
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput, reset: resetText }));

  function handleChangeText(fieldText: string) {
    const { backspaceCount, insertedText } = buffer.applyChange(fieldText);
    setText(buffer.text);
    for (let count = 0; count < backspaceCount; count += 1) {
      onKey('backspace');
    }
    if (insertedText === '\n') {
      onKey('enter');
    } else if (/[\r\n]/.test(insertedText)) {
      onMultilineText(insertedText);
    } else if (insertedText !== '') {
      onText(insertedText);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      value={text}
      selection={{ start: text.length, end: text.length }}
      onChangeText={handleChangeText}
      onBlur={resetText}
      autoFocus
      // Return then arrives as text, in order with the other keys, from every keyboard.
      multiline
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view without a size.
  input: { height: 1, opacity: 0, position: 'absolute', width: 1 },
});
