import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  /** The label is for screen readers only. */
  bare?: boolean;
}

/** A switch whose label is part of the target. */
export function Toggle({ label, value, onChange, bare }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!bare && <Text style={styles.label}>{label}</Text>}
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.tint : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  label: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
