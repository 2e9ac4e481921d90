import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

interface ErrorTextProps {
  message: string;
  align?: 'center';
}

export function ErrorText({ message, align }: ErrorTextProps) {
  // VoiceOver and TalkBack do not announce role="alert" on their own.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text variant="caption" tone="danger" role="alert" align={align}>
      {message}
    </Text>
  );
}
