import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps
  extends
    FieldFrameProps,
    Omit<InputBoxProps, 'isInvalid' | 'secureTextEntry' | 'shape'> {
  /** Masks the text behind an eye toggle. Neither platform can mask a multiline field. */
  secret?: boolean;
}

export function TextField({
  label,
  labelEmphasis,
  hint,
  error,
  secret,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const eyeToggle = (
    <IconButton
      label={t(isRevealed ? 'common.hideSecret' : 'common.showSecret')}
      icon={isRevealed ? EyeOff : Eye}
      size="medium"
      tone="secondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <FieldFrame
      label={label}
      labelEmphasis={labelEmphasis}
      hint={hint}
      error={error}
    >
      <InputBox
        {...inputProps}
        label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        secureTextEntry={secret && !isRevealed}
        trailing={secret ? eyeToggle : trailing}
      />
    </FieldFrame>
  );
}
