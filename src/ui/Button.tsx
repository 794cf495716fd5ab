import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'tint', tone: 'onTint' },
  secondary: { ground: 'tintSoft', tone: 'tint' },
  danger: { ground: 'dangerSoft', tone: 'danger' },
  plain: { ground: null, tone: 'tint' },
} as const;

export interface ButtonProps {
  title: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a screen reader, where the title alone is not enough. */
  label?: string;
  disabled?: boolean;
  busy?: boolean;
  /** Keeps to its own width in a row. */
  compact?: boolean;
}

export function Button({
  title,
  onPress,
  kind = 'secondary',
  icon,
  label,
  disabled,
  busy,
  compact,
}: ButtonProps) {
  const colors = useColors();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Waiting" color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant="strong" tone={tone} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Large and filled, for use without looking. */
  prominent?: boolean;
}

export function IconButton({ icon, label, onPress, prominent }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.icon, prominent && [styles.prominent, { backgroundColor: colors.tintSoft }]]}
    >
      <Icon name={icon} size={prominent ? 28 : 24} />
    </Touchable>
  );
}

/** Buttons side by side, wrapping when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  full: { flexGrow: 1, minHeight: 50 },
  compact: { flexGrow: 0 },
  title: { textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  prominent: { width: 56, height: 52 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
