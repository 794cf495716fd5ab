import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { fontSize } from './text-scale';
import { themed } from './theme';

export const typeStyles = StyleSheet.create({
  mark: { fontSize: fontSize(30), fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: fontSize(20), fontWeight: '700' },
  figure: { fontSize: fontSize(20), fontWeight: '500', fontVariant: ['tabular-nums'] },
  strong: { fontSize: fontSize(17), fontWeight: '600' },
  body: { fontSize: fontSize(17) },
  label: { fontSize: fontSize(15), fontWeight: '600' },
  detail: { fontSize: fontSize(15) },
  caption: { fontSize: fontSize(13) },
});

const TONES = ['text', 'secondary', 'tint', 'onTint', 'danger', 'caution', 'good'] as const;
export type Tone = (typeof TONES)[number];

const useToneStyles = themed((colors) =>
  StyleSheet.create(Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }]))),
);

interface Props extends TextProps {
  variant?: keyof typeof typeStyles;
  tone?: Tone;
  /** Makes it a heading of that level. */
  heading?: 1 | 2;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  heading,
  style,
  ...props
}: Props) {
  const toneStyles = useToneStyles();
  const role = heading && ({ role: 'heading', 'aria-level': heading } as const);
  return (
    <NativeText
      {...role}
      {...props}
      style={[styles.shrinks, typeStyles[variant], toneStyles[tone], style]}
    />
  );
});

const styles = StyleSheet.create({ shrinks: { flexShrink: 1, minWidth: 0 } });
