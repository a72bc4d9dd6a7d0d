import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useCallback, useState, type ReactNode, type RefAttributes } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SCREEN_PADDING } from './theme';
import { setToastOffset } from './toast-store';
import { useHasScrolled } from './use-has-scrolled';

/** Keeps a focused field's error or hint visible above the footer. */
const FIELD_CLEARANCE = 56;
const ONE_BUTTON_FOOTER_HEIGHT = 76;

/** About four rows beyond each edge. */
const LIST_OVERSCAN = 250;

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard and the safe area. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A component, because `useFocusEffect` renders its caller a second time. */
function ToastOffset({ offset }: { offset: number }): null {
  useFocusEffect(useCallback(() => setToastOffset(offset), [offset]));
  return null;
}

/** A screen whose content does its own scrolling. Prefer `Screen` or `ListScreen`. */
export function ScreenFrame(props: ScreenProps & { onFooterHeight?: (height: number) => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A tab bar already covers the bottom safe area.
  const tabBarHeight = use(BottomTabBarHeightContext);
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  const toastOffset = (tabBarHeight ?? insets.bottom) + (props.footer ? ONE_BUTTON_FOOTER_HEIGHT : 0);

  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom }]}>
      <ToastOffset offset={toastOffset} />
      {props.header}
      <View style={styles.frame}>{props.children}</View>
      {props.footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => props.onFooterHeight?.(event.nativeEvent.layout.height)}
          >
            {props.footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A scrolling screen that keeps the focused field above the keyboard. */
export function Screen({ children, ...props }: ScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const styles = useStyles();
  return (
    <ScreenFrame {...props} onFooterHeight={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // The numeric keypads of iOS have no key that closes them.
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, styles.scrollContent]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

function ListScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={ONE_BUTTON_FOOTER_HEIGHT + FIELD_CLEARANCE} />;
}

/** A screen whose content is one virtualized list. It keeps a focused search field above the keyboard. */
export function ListScreen<Item>({
  header,
  footer,
  ...listProps
}: ScreenProps & FlashListProps<Item> & RefAttributes<FlashListRef<Item>>): ReactNode {
  const styles = useStyles();
  const { hasScrolled, onScroll } = useHasScrolled();
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlashList
        renderScrollComponent={ListScrollView}
        drawDistance={hasScrolled ? LIST_OVERSCAN : 0}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default would keep a newly added first row scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: SCREEN_PADDING },
  scrollContent: { gap: 12 },
  footer: { gap: 8, padding: SCREEN_PADDING, paddingTop: 8, backgroundColor: colors.background },
}));
