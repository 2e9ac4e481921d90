import { Column } from '../layout/Column';
import { OptionRow, type OptionRowProps } from '../list-items/OptionRow';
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
  value: NoInfer<Value>;
  /** Called after `onClose`. */
  onSelect: (value: NoInfer<Value>) => void;
}

/** For a short list. It uses no `List`, which would lose its scroll view inside another `List`. */
export function OptionSheet<Value extends string>({
  options,
  value: selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <Column gap="none">
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={value}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
