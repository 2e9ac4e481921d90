import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { OptionSheet, SettingsRow } from '../../components';

interface PreferenceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current option, and opens a sheet with all of them. */
export function PreferenceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
