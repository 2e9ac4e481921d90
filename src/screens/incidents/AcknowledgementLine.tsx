import PhoneOff from 'lucide-react-native/icons/phone-off';
import { Icon, Row, Text } from '../../components';

export function AcknowledgementLine({ text }: { text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={PhoneOff} tone="secondary" />
      <Text font="medium">{text}</Text>
    </Row>
  );
}
