import { Switch, type SwitchProps } from '../inputs/Switch';
import { RowLabel, type RowLabelProps } from './RowLabel';

type SwitchRowProps = RowLabelProps &
  Pick<SwitchProps, 'disabled' | 'onChange' | 'value'>;

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps) {
  return (
    <Switch
      label={labelProps.label}
      hint={labelProps.description}
      value={value}
      onChange={onChange}
      disabled={disabled}
    >
      <RowLabel {...labelProps} />
    </Switch>
  );
}
