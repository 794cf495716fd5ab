import { useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow, IconButton } from './Button';
import { Text } from './Text';
import { COLUMN_WIDTH, radius, space, useColors } from './theme';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons, which stay above the keyboard. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A browser's Modal gives the focus back only if no field in it took the focus first. */
function useFocusReturn(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(() => () => (opener as HTMLElement | null)?.focus({ preventScroll: true }), [opener]);
}

/** A sheet from the foot of a phone, or a box in the middle of a large window. Mount it to show it. */
export function Dialog({ title, onClose, actions, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const roomy = useWindowDimensions().width > COLUMN_WIDTH;
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          roomy && styles.centred,
          { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl },
        ]}
      >
        <View
          style={[
            styles.sheet,
            roomy && styles.box,
            {
              backgroundColor: colors.ground,
              borderColor: colors.separator,
              paddingBottom: insets.bottom + space.m,
            },
          ]}
        >
          <View style={styles.header}>
            <Text heading={1} variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && (
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  text: string;
  confirm: string;
  cancel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is lost or changes meaning. */
export function Confirm({
  title,
  text,
  confirm,
  cancel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmProps) {
  const actions = (
    <>
      <Button title={cancel} onPress={onCancel} />
      <Button title={confirm} kind="danger" onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} actions={actions}>
      <Text>{text}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  box: { maxWidth: 480, borderWidth: 1, borderRadius: radius.group },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.s,
  },
  title: { flex: 1 },
  content: { padding: space.l, paddingTop: space.s, gap: space.l },
  actions: { paddingHorizontal: space.l },
});
