import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { Column } from './layout';
import { useColors, type Tone } from './theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RADIUS = 45;
const ARC_START_RADIANS = (10 * Math.PI) / 180;
const ARC_END_RADIANS = (110 * Math.PI) / 180;
const ARC_LENGTH = RADIUS * (ARC_END_RADIANS - ARC_START_RADIANS);
const FILL_DURATION_MS = 600;

function formatPoint(radiansFromTop: number): string {
  return `${RADIUS * Math.sin(radiansFromTop)} ${-RADIUS * Math.cos(radiansFromTop)}`;
}

const ARC_PATH = `M ${formatPoint(ARC_START_RADIANS)} A ${RADIUS} ${RADIUS} 0 0 1 ${formatPoint(ARC_END_RADIANS)}`;

interface ArcState {
  tone: Tone;
  isFilled: boolean;
}

const FILLED_ARCS = (['body', 'mind', 'money'] as const).map((tone) => ({ tone, isFilled: true }));

function Arc({ tone, isFilled, index }: ArcState & { index: number }): ReactNode {
  const colors = useColors();
  const progress = useSharedValue(isFilled ? 1 : 0);
  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(
    () => progress.set(withTiming(isFilled ? 1 : 0, { duration: FILL_DURATION_MS })),
    [isFilled, progress],
  );

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <G transform={`rotate(${index * 120})`} fill="none" strokeWidth={8.5} strokeLinecap="round">
      <Path d={ARC_PATH} stroke={colors[`${tone}Tint`]} />
      <AnimatedPath
        d={ARC_PATH}
        stroke={colors[tone]}
        strokeDasharray={[ARC_LENGTH, ARC_LENGTH * 2]}
        animatedProps={animatedProps}
      />
    </G>
  );
}

/** The app's emblem: three arcs, clockwise from the top, around `children`. */
export function Ring({
  arcs = FILLED_ARCS,
  size,
  children,
}: {
  arcs?: ArcState[];
  size: number;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap={0} align="center" justify="center" style={{ width: size, height: size }}>
      <Svg aria-hidden viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {arcs.map((arc, index) => (
          <Arc key={arc.tone} {...arc} index={index} />
        ))}
      </Svg>
      {children}
    </Column>
  );
}
