import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Badge, type BadgeProps } from '../badges/Badge';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Row';
import { joinLabels } from '../texts/join-labels';
import { RowLabel, type RowLabelProps } from './RowLabel';

export interface OptionRowProps extends RowLabelProps {
  badge?: BadgeProps;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  badge,
  isSelected,
  onPress,
  ...labelProps
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      label={joinLabels(labelProps.label, badge?.label, labelProps.description)}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row>
        <RowLabel {...labelProps}>{badge && <Badge {...badge} />}</RowLabel>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size="large"
          tone={isSelected ? 'accent' : 'unknown'}
        />
      </Row>
    </Touchable>
  );
}
