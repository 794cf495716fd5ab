import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow, IconButton } from './Button';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { COLUMN_WIDTH, space, useColors } from './theme';

/** Any larger, and one long word would break between the buttons on a small phone. */
const TITLE_SIZE = { usual: 20, largest: 27 };

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Icon buttons in the header. */
  tools?: ReactNode;
  /** The main buttons, within a thumb's reach and above the keyboard. */
  actions?: ReactNode;
  /** Just above the buttons. */
  banner?: ReactNode;
  /** A second column, for wide windows. */
  aside?: ReactNode;
  /** A `Scroll` or a `List`. */
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  tools,
  actions,
  banner,
  aside,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleSize = Math.min(TITLE_SIZE.usual * useTextScale(), TITLE_SIZE.largest);
  const frame = {
    backgroundColor: colors.ground,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.fill, frame, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.rule, { borderColor: colors.separator }]}>
          <View
            style={[
              styles.column,
              styles.header,
              !onBack && styles.headerAtRoot,
              Boolean(aside) && styles.twoColumns,
            ]}
          >
            {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
            <View style={styles.fill}>
              <Text
                heading={1}
                variant="title"
                numberOfLines={2}
                allowFontScaling={false}
                style={{ fontSize: titleSize }}
              >
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" tone="secondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
            {tools ?? <View style={styles.margin} />}
          </View>
        </View>
        <View
          style={[styles.fill, Boolean(aside) && [styles.column, styles.twoColumns, styles.beside]]}
        >
          <View style={styles.fill}>{children}</View>
          {aside && <View style={styles.fill}>{aside}</View>}
        </View>
        <View style={styles.column}>{banner}</View>
        {actions && (
          <View style={[styles.footer, { borderColor: colors.separator }]}>
            <View style={[styles.column, styles.actions]}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollProps {
  /** Stretches short content to the foot of the screen. */
  fills?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function Scroll({ fills, ref, children }: ScrollProps) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContent, styles.spaced, fills && styles.stretched]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  twoColumns: { maxWidth: COLUMN_WIDTH * 1.8 },
  beside: { flexDirection: 'row' },
  rule: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: space.xs },
  margin: { width: space.m },
  headerAtRoot: { paddingLeft: space.l },
  content: { padding: space.l },
  spaced: { gap: 20 },
  stretched: { flexGrow: 1, gap: space.s },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { paddingHorizontal: space.l, paddingVertical: space.m },
});

/** The padded column that a screen's content scrolls in. */
export const pageContent = [styles.column, styles.content];
