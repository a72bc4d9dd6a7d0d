import type { MedalCode } from '@triada/domain/medals/medals';

/** A gradient from the lit edge to the shaded one. Medals keep their colours in both colour schemes. */
export type Gradient = readonly [light: string, dark: string];

/** Paths are centred on the origin, and fit within a radius of 46. */
export interface MedalDesign {
  metal: Gradient;
  enamel: Gradient;
  outlinePath: string;
  /** Stroked on the enamel. Numerals are paths, so that a shared image needs no font. */
  emblemPath: string;
  emblemStrokeWidth: number;
}

const BRONZE: Gradient = ['#F3BE8E', '#A85F2B'];
const SILVER: Gradient = ['#EDF1F5', '#8793A1'];
const GOLD: Gradient = ['#FFE596', '#CE8A14'];

export const LOCKED_COLORS = { metal: ['#C9CEC9', '#8F9891'], enamel: ['#828C85', '#5B675F'] } as const;

/** Builds a polygon, clockwise from the top, whose vertices cycle through `radii` `repeatCount` times. */
export function buildRadialPath(repeatCount: number, radii: number[]): string {
  const vertexRadii = Array.from({ length: repeatCount }, () => radii).flat();
  const points = vertexRadii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / vertexRadii.length;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M ${points.join(' L ')} Z`;
}

export const MEDAL_DESIGNS: Record<MedalCode, MedalDesign> = {
  streak3: {
    metal: BRONZE,
    enamel: ['#E08A1E', '#955800'],
    outlinePath: 'M 0 -38 A 38 38 0 0 1 0 38 A 38 38 0 0 1 0 -38 Z',
    emblemPath: 'M -8 -14 H 8 L -1 -3.5 A 9 9 0 1 1 -8.5 9',
    emblemStrokeWidth: 5.5,
  },
  streak7: {
    metal: SILVER,
    enamel: ['#22A877', '#075C3D'],
    outlinePath: buildRadialPath(7, [41]),
    emblemPath: 'M -9 -13 H 9.5 L -3 15',
    emblemStrokeWidth: 5.5,
  },
  streak30: {
    metal: GOLD,
    enamel: ['#E8633A', '#9C2E11'],
    outlinePath: buildRadialPath(8, [43, 35]),
    emblemPath:
      'M -17 -11 H -4.5 L -11.5 -3 A 7 7 0 1 1 -17.5 7 M 4 -4 A 7 7 0 0 1 18 -4 V 4 A 7 7 0 0 1 4 4 Z',
    emblemStrokeWidth: 4.5,
  },
  streak100: {
    metal: GOLD,
    enamel: ['#8072F0', '#4133AE'],
    outlinePath: buildRadialPath(12, [42, 41, 37, 41]),
    emblemPath:
      'M -21 -6 L -16.5 -9 V 9 M -9 -4 A 5 5 0 0 1 2 -4 V 4 A 5 5 0 0 1 -9 4 Z M 8.5 -4 A 5 5 0 0 1 19.5 -4 V 4 A 5 5 0 0 1 8.5 4 Z',
    emblemStrokeWidth: 3.8,
  },
  streak365: {
    metal: GOLD,
    enamel: ['#3C5247', '#101512'],
    outlinePath: buildRadialPath(12, [45, 35, 40, 35]),
    emblemPath:
      'M -20.5 -8 H -11.5 L -16.5 -2.2 A 5.2 5.2 0 1 1 -21 5.2 M 2 -8 L -4.4 0.3 M -5.2 3 A 5.2 5.2 0 0 1 5.2 3 A 5.2 5.2 0 0 1 -5.2 3 M 20 -8 H 12.5 L 11.8 -1 A 5.4 5.4 0 1 1 11 5.8',
    emblemStrokeWidth: 3.4,
  },
  firstWorkout: {
    metal: BRONZE,
    enamel: ['#E8633A', '#9C2E11'],
    outlinePath: 'M 0 -41 Q 17 -33 36 -33 V 2 Q 36 33 0 45 Q -36 33 -36 2 V -33 Q -17 -33 0 -41 Z',
    emblemPath:
      'M -9 0 H 9 M -11.5 -11 V 11 H -9.5 V -11 Z M 11.5 -11 V 11 H 9.5 V -11 Z M -18 -5.5 V 5.5 M 18 -5.5 V 5.5',
    emblemStrokeWidth: 4.4,
  },
  firstPhoto: {
    metal: SILVER,
    enamel: ['#8072F0', '#4133AE'],
    outlinePath:
      'M -18 -36 H 18 Q 36 -36 36 -18 V 18 Q 36 36 18 36 H -18 Q -36 36 -36 18 V -18 Q -36 -36 -18 -36 Z',
    emblemPath:
      'M -13 -9 H -8 L -5 -13.5 H 5 L 8 -9 H 13 Q 17 -9 17 -5 V 8 Q 17 12 13 12 H -13 Q -17 12 -17 8 V -5 Q -17 -9 -13 -9 Z M -5.5 1 A 5.5 5.5 0 0 1 5.5 1 A 5.5 5.5 0 0 1 -5.5 1',
    emblemStrokeWidth: 3.2,
  },
};
