import type { MedalCode } from '@triada/domain/medals/medals';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n/strings';
import { Confetti } from '../../ui/confetti';
import { Text } from '../../ui/text';
import { CARD_RADIUS, createStyles, MIN_TARGET_SIZE, SCREEN_PADDING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MedalArt } from './medal-art';
import { medalStrings } from './strings';

const BANNER_DURATION_MS = 4500;

/** Leaves the buttons at both ends of a header uncovered. */
const SIDE_INSET = SCREEN_PADDING + MIN_TARGET_SIZE;

/** Covers only the screen's title, and closes by itself. A tap opens the medal. */
export function MedalBanner({ code, onClose }: { code: MedalCode; onClose: () => void }): ReactNode {
  const t = useStrings(medalStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const name = t(`name.${code}`);
  const announcement = `${t('newMedal')} ${name}`;

  // Reanimated skips the animation when the system asks for reduced motion.
  const scale = useSharedValue(0.5);
  useEffect(() => scale.set(withSpring(1)), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const closeBanner = useEffectEvent(onClose);
  useEffect(() => {
    void notificationAsync();
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => closeBanner(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement]);

  function openMedal(): void {
    onClose();
    router.navigate(`/medals?medal=${code}`);
  }

  return (
    <View style={[styles.container, { top: insets.top + 4 }]}>
      <Confetti />
      <Animated.View style={animatedStyle}>
        <Touchable aria-label={announcement} style={styles.banner} onPress={openMedal}>
          <MedalArt code={code} size={52} />
          <View style={styles.text}>
            <Text variant="label" color="streakTint">
              {t('newMedal')}
            </Text>
            <Text variant="strong" color="background">
              {name}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', left: SIDE_INSET, right: SIDE_INSET, pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.ink,
  },
  text: { flexShrink: 1 },
}));
