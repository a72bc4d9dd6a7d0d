import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { IconButton } from './button';
import { Row } from './layout';
import { Modal } from './modal';
import { Text } from './text';
import { CARD_RADIUS, createStyles, MAX_CONTENT_WIDTH, SCREEN_PADDING } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open while mounted. The backdrop and Android's back button close it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 48 }]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    backgroundColor: colors.background,
  },
  header: { paddingTop: 12, paddingLeft: SCREEN_PADDING, paddingRight: 8 },
  title: { flex: 1 },
  content: { gap: 12, padding: SCREEN_PADDING, paddingTop: 8 },
}));
