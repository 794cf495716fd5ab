import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Text, typeStyles } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  /** A control beside the field shows it instead. */
  hidesUnit?: boolean;
  hint?: string;
  error?: string | null;
  /** Controls beside the field. */
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  unit,
  hidesUnit,
  hint,
  error,
  before,
  after,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const described = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
  };
  const edge = error ? colors.danger : focused ? colors.tint : colors.outline;
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={styles.controls}>
        {before}
        <View
          style={[
            styles.box,
            { borderColor: edge, backgroundColor: colors.surface },
            (focused || error) && styles.emphasised,
          ]}
        >
          <TextInput
            aria-label={unit ? `${label}, ${unit}` : label}
            placeholderTextColor={colors.secondary}
            autoCorrect={false}
            {...described}
            {...props}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              props.inputMode === 'decimal' ? typeStyles.figure : typeStyles.body,
              styles.input,
              props.multiline && styles.multiline,
              { color: colors.text },
            ]}
          />
          {unit && !hidesUnit && (
            <Text variant="detail" tone="secondary" aria-hidden style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
        {after}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="error" tone="danger" size={18} />
          <Text id={noteId} role="alert" variant="detail" tone="danger">
            {error}
          </Text>
        </View>
      ) : (
        hint && (
          <Text id={noteId} variant="caption" tone="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 72,
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  emphasised: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.m,
    paddingRight: space.xs,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 130, paddingVertical: space.s, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: space.s },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
