import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const SIZE = 176;
const VIEWFINDER_PATH =
  'M4 22V13a9 9 0 0 1 9-9h9M78 4h9a9 9 0 0 1 9 9v9M96 78v9a9 9 0 0 1-9 9h-9M22 96h-9a9 9 0 0 1-9-9v-9';
const PORTIONS = [
  { color: 'money', path: 'M46 29.4a21 21 0 0 0 0 41.2z' },
  { color: 'body', path: 'M54 29.4A21 21 0 0 1 70.6 46H54z' },
  { color: 'streak', path: 'M70.6 54A21 21 0 0 1 54 70.6V54z' },
] as const;

/** A plate in a camera's viewfinder. */
export function PlateIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
      <Path d={VIEWFINDER_PATH} fill="none" stroke={colors.ink} strokeWidth={2} strokeLinecap="round" />
      <Circle cx={50} cy={50} r={38} fill={colors.surface} stroke={colors.line} />
      <Circle cx={50} cy={50} r={29} fill={colors.bodyTint} />
      {PORTIONS.map(({ color, path }) => (
        <Path
          key={color}
          d={path}
          fill={colors[color]}
          stroke={colors[color]}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
