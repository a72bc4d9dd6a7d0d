import type { MedalCode } from '@triada/domain/medals/medals';
import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildRadialPath, LOCKED_COLORS, MEDAL_DESIGNS, type Gradient } from './medal-designs';

const ENAMEL_RADIUS = 29;
const SUNBURST_PATH = buildRadialPath(16, [ENAMEL_RADIUS, 9]);
const BACKGROUND_PATH = 'M -62 -53 h 124 v 124 h -124 Z';
const RIBBON_PATH = 'M -11 20 H 11 V 66 L 0 58 L -11 66 Z';
const RIBBON_STRIPE_PATH = 'M -2.5 20 H 2.5 V 59.8 L 0 58 L -2.5 59.8 Z';
const RIBBON_ANGLES = [-22, 22];

interface MedalArtProps {
  code: MedalCode;
  size: number;
  isLocked?: boolean;
  /** Fills the square behind the medal, for an image that leaves the app. */
  backgroundColor?: string;
  ref?: Ref<Svg>;
}

function renderGradient(id: string, [startColor, endColor]: Gradient): ReactElement {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
      <Stop offset="0.1" stopColor={startColor} />
      <Stop offset="0.9" stopColor={endColor} />
    </LinearGradient>
  );
}

/** Decorative: the text beside it names the medal. */
export function MedalArt({ code, size, isLocked = false, backgroundColor, ref }: MedalArtProps): ReactNode {
  const id = useId();
  const design = MEDAL_DESIGNS[code];
  const { metal, enamel } = isLocked ? LOCKED_COLORS : design;

  return (
    <Svg ref={ref} aria-hidden width={size} height={size} viewBox="-62 -53 124 124">
      <Defs>
        {renderGradient(`${id}metal`, metal)}
        {renderGradient(`${id}bevel`, [metal[1], metal[0]])}
        {renderGradient(`${id}enamel`, enamel)}
      </Defs>
      {backgroundColor !== undefined && <Path d={BACKGROUND_PATH} fill={backgroundColor} />}
      <G opacity={isLocked ? 0.55 : 1} strokeLinecap="round" strokeLinejoin="round">
        {RIBBON_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d={RIBBON_PATH} fill={enamel[0]} />
            <Path d={RIBBON_STRIPE_PATH} fill={metal[0]} />
          </G>
        ))}
        <Path
          d={design.outlinePath}
          transform="translate(0 2)"
          fill={metal[1]}
          stroke={metal[1]}
          strokeWidth={4}
        />
        <Path d={design.outlinePath} fill={`url(#${id}metal)`} stroke={`url(#${id}metal)`} strokeWidth={4} />
        <Circle r={ENAMEL_RADIUS + 3} fill={`url(#${id}bevel)`} />
        <Circle r={ENAMEL_RADIUS} fill={`url(#${id}enamel)`} />
        <Path d={SUNBURST_PATH} fill="white" opacity={0.1} />
        <G fill="none" strokeWidth={design.emblemStrokeWidth}>
          <Path d={design.emblemPath} transform="translate(0 1.4)" stroke={enamel[1]} />
          <Path d={design.emblemPath} stroke="white" />
        </G>
      </G>
    </Svg>
  );
}
