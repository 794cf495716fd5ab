import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow, IconButton } from './Button';
import { GroupedItem } from './Section';
import { Text } from './Text';
import { COLUMN_WIDTH, space, useColors } from './theme';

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
              <Text heading={1} variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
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
      contentContainerStyle={[
        styles.column,
        styles.content,
        styles.spaced,
        fills && styles.stretched,
      ]}
    >
      {children}
    </ScrollView>
  );
}

interface ListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactNode;
  /** Stays in view above the rows. */
  columnHeads?: ReactNode;
  footer?: ReactNode;
}

/** A group of rows of which only those near the screen are drawn. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  columnHeads,
  footer,
}: ListProps<Item>) {
  const colors = useColors();
  return (
    <SectionList
      sections={[{ data: items }]}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <GroupedItem index={index} count={items.length}>
          {renderItem(item, index)}
        </GroupedItem>
      )}
      renderSectionHeader={() => (
        <View style={{ backgroundColor: colors.ground }}>{columnHeads}</View>
      )}
      stickySectionHeadersEnabled={Boolean(columnHeads)}
      ListHeaderComponent={header ? <View style={styles.listHeader}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.listFooter}>{footer}</View> : null}
      initialNumToRender={16}
      windowSize={3}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content]}
    />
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
  listHeader: { gap: space.m, paddingBottom: space.m },
  listFooter: { gap: space.m, paddingTop: space.m },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { paddingHorizontal: space.l, paddingVertical: space.m },
});
