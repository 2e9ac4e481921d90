import {
  Badge,
  Caption,
  Row,
  Text,
  type CardHeadingProps,
} from '../../components';

/** A `CardHeading` in the smaller type of a list's rows. */
export function ItemHeading({
  title,
  subtitle,
  badge,
}: Omit<CardHeadingProps, 'trailing'>) {
  return (
    <>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="row">{title}</Text>
        {badge && <Badge {...badge} />}
      </Row>
      <Caption>{subtitle}</Caption>
    </>
  );
}
