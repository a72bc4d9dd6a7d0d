import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useColors, type Tone } from './theme';

const TONES: Tone[] = ['body', 'mind', 'money', 'streak'];
const PARTICLE_TONES = Array.from({ length: 6 }, () => TONES).flat();
const DURATION_MS = 1400;

function Particle({
  index,
  tone,
  progress,
}: {
  index: number;
  tone: Tone;
  progress: SharedValue<number>;
}): ReactNode {
  const angleDegrees = (360 * index) / PARTICLE_TONES.length;
  const distance = 110 + (index % 3) * 28;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${angleDegrees}deg` },
      { translateY: progress.get() * distance },
      { rotate: `${progress.get() * 240}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: useColors()[tone] }, animatedStyle]} />;
}

/** Plays one burst from the centre of its parent when mounted. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  if (isMotionReduced) return null;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLE_TONES.map((tone, index) => (
        <Particle key={index} index={index} tone={tone} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 12, borderRadius: 4 },
});
