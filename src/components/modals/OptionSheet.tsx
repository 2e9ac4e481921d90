import type { ReactNode } from 'react';
import { List } from '../layout/List';
import { OptionRow, type OptionRowProps } from '../list-items/OptionRow';
import { SettingsRow } from '../list-items/SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

interface SheetOption<Value> extends Omit<
  OptionRowProps,
  'isSelected' | 'onPress'
> {
  value: Value;
}

interface OptionSheetProps<Value> extends Omit<
  SheetProps,
  'children' | 'scrollable'
> {
  options: readonly SheetOption<Value>[];
  /** The selected option, or null for none. When omitted, the options are a menu of buttons. */
  value?: NoInfer<Value> | null;
  /** Called after `onClose`. */
  onSelect: (value: NoInfer<Value>) => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onSelect,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function renderOption({ value, ...rowProps }: SheetOption<Value>) {
    function selectOption() {
      sheetProps.onClose();
      onSelect(value);
    }
    return selectedValue === undefined ? (
      <SettingsRow {...rowProps} onPress={selectOption} />
    ) : (
      <OptionRow
        {...rowProps}
        isSelected={value === selectedValue}
        onPress={selectOption}
      />
    );
  }

  return (
    <Sheet {...sheetProps} scrollable={false}>
      <List
        dense
        fitContent
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        footer={footer}
      />
    </Sheet>
  );
}
