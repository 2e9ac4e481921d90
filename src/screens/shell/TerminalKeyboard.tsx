import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TerminalInput,
  TerminalKeyRow,
  type KeyRowKey,
  type TerminalInputHandle,
} from '../../components';
import { usePhone } from '../../hooks';
import type { TerminalControls, TerminalModifiers } from '../../types';

interface TerminalKeyboardProps {
  terminal: TerminalControls;
  inputRef: RefObject<TerminalInputHandle | null>;
  onPaste: (text: string) => void;
}

/** Sends typing and the key row to the terminal. Ctrl and Alt apply to the next key only. */
export function TerminalKeyboard({
  terminal,
  inputRef,
  onPaste,
}: TerminalKeyboardProps) {
  const { t } = useTranslation();
  const { haptics } = usePhone();
  const [modifiers, setModifiers] = useState<TerminalModifiers>({});
  // One edit can send several keys before the next render.
  const pendingModifiers = useRef(modifiers);

  useEffect(
    () =>
      terminal.subscribe(event => {
        if (event.type === 'tap') {
          inputRef.current?.focus();
        }
      }),
    [inputRef, terminal],
  );

  function updateModifiers(nextModifiers: TerminalModifiers) {
    pendingModifiers.current = nextModifiers;
    setModifiers(nextModifiers);
  }

  function takeModifiers(): TerminalModifiers {
    const takenModifiers = pendingModifiers.current;
    if (takenModifiers.ctrl || takenModifiers.alt) {
      updateModifiers({});
    }
    return takenModifiers;
  }

  function pressRowKey(key: KeyRowKey) {
    haptics.play('selection');
    inputRef.current?.reset();
    if (key.kind === 'modifier') {
      updateModifiers({ ...modifiers, [key.name]: !modifiers[key.name] });
    } else if (key.kind === 'key') {
      terminal.pressKey(key.name, takeModifiers());
    } else {
      terminal.typeText(key.face, takeModifiers());
    }
    // Cursor and page keys also serve for reading with the keyboard down.
    if (key.kind !== 'key') {
      inputRef.current?.focus();
    }
  }

  return (
    <>
      <TerminalInput
        ref={inputRef}
        label={t('terminal.input')}
        onText={text => terminal.typeText(text, takeModifiers())}
        onKey={key => terminal.pressKey(key, takeModifiers())}
        onMultilineText={onPaste}
      />
      <TerminalKeyRow modifiers={modifiers} onPress={pressRowKey} />
    </>
  );
}
