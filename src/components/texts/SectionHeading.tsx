import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Row } from '../layout/Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Row justify="space-between" wrap>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  // A button's touch target extends into the gaps instead of adding to the height.
  trailing: { marginVertical: -spacing.md, maxWidth: '100%' },
});
