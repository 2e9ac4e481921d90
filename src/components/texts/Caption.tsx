import { Text, type TextProps } from './Text';

/** Secondary text under a title. Renders nothing without children. */
export function Caption(props: Omit<TextProps, 'variant'>) {
  const isEmpty = !props.children && props.children !== 0;
  return isEmpty ? null : (
    <Text variant="caption" tone="secondary" {...props} />
  );
}
