import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTextScale } from './text-scale';
import { radius, space, useColors } from './theme';

interface Props {
  title?: string;
  footer?: string;
  /** Rows run edge to edge with rules between them. Anything else is padded. */
  rows?: boolean;
  children: ReactNode;
}

export function Section({ title, footer, rows, children }: Props) {
  const colors = useColors();
  return (
    <View style={styles.section}>
      {title && (
        <Text heading={2} variant="label" tone="secondary" style={styles.inset}>
          {title}
        </Text>
      )}
      <View style={[styles.group, !rows && styles.padded, { backgroundColor: colors.surface }]}>
        {rows
          ? Children.map(Children.toArray(children), (child, index) => (
              <View style={index > 0 && [styles.ruled, { borderColor: colors.separator }]}>
                {child}
              </View>
            ))
          : children}
      </View>
      {footer && (
        <Text variant="caption" tone="secondary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

/** Fields side by side for as long as each keeps `minWidth`, which grows with the text. */
export function Columns({ minWidth = 120, children }: { minWidth?: number; children: ReactNode }) {
  const flexBasis = minWidth * useTextScale();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  inset: { paddingHorizontal: space.l },
  group: { borderRadius: radius.group, overflow: 'hidden' },
  padded: { padding: space.l, gap: space.l },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.m },
  column: { flexGrow: 1, flexShrink: 1 },
});
