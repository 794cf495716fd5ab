import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Text, typeStyles } from './Text';
import { useTextScale } from './text-scale';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

const MIN_BOX_WIDTH = 72;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  /** A control beside the field shows it instead. */
  hidesUnit?: boolean;
  hint?: string;
  error?: string | null;
  /** Controls beside the field. */
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  unit,
  hidesUnit,
  hint,
  error,
  after,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors();
  const flexBasis = MIN_BOX_WIDTH * useTextScale();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const described = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error ? `${noteId}-error` : hint && `${noteId}-hint`,
  };
  const edge = error ? colors.danger : focused ? colors.tint : colors.outline;
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {/* Above the field, where neither the keyboard nor the buttons can hide it. */}
      {error && (
        <View style={styles.error}>
          <Icon name="error" tone="danger" size={18} />
          <Text id={`${noteId}-error`} role="alert" variant="detail" tone="danger">
            {error}
          </Text>
        </View>
      )}
      <View style={styles.controls}>
        <View
          style={[
            styles.box,
            { flexBasis, borderColor: edge, backgroundColor: colors.surface },
            (focused || error) && styles.emphasised,
          ]}
        >
          <TextInput
            aria-label={unit ? `${label}, ${unit}` : label}
            placeholderTextColor={colors.secondary}
            autoCorrect={false}
            {...described}
            {...props}
            // Browsers and Android select a moment late, which would swallow the first digit typed.
            selectTextOnFocus={props.selectTextOnFocus && props.value !== '' && !focused}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              props.inputMode ? typeStyles.figure : typeStyles.body,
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
      {hint && (
        <Text id={`${noteId}-hint`} variant="caption" tone="secondary">
          {hint}
        </Text>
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
    flexShrink: 1,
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
