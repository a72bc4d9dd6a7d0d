import type { Profile } from '@triada/domain/profile/records';
import { curveCatmullRomClosed, line } from 'd3-shape';
import { clamp } from 'es-toolkit/math';
import { HALF_OUTLINE } from './body-shapes';

type Point = [x: number, y: number];
type Sex = Profile['sex'];

const WAIST_Y = 150;
const HIP_Y = 205;

/** The horizontal scale above `WAIST_Y`. It changes linearly to 1 at `HIP_Y`. */
const UPPER_BODY_SCALES: Record<Sex, number> = { female: 0.87, male: 1.04 };

const buildClosedCurve = line().curve(curveCatmullRomClosed).digits(1);

function getWidthScale(y: number, sex: Sex): number {
  const hipFraction = clamp((y - WAIST_Y) / (HIP_Y - WAIST_Y), 0, 1);
  return UPPER_BODY_SCALES[sex] * (1 - hipFraction) + hipFraction;
}

function listPoints(shape: string, sex: Sex): Point[] {
  return shape.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number) as Point;
    return [x * getWidthScale(y, sex), y];
  });
}

function mirrorPoints(points: Point[]): Point[] {
  return points.map(([x, y]): Point => [-x, y]).reverse();
}

/** Returns the SVG path of the whole body's outline. */
export function buildOutlinePath(sex: Sex): string {
  const points = listPoints(HALF_OUTLINE, sex);
  // The first and last points are on the midline, so both halves share them.
  return buildClosedCurve([...points, ...mirrorPoints(points.slice(1, -1))]) ?? '';
}

/** Returns one SVG path that draws `shapes` on both halves of the body. */
export function buildMusclePath(shapes: string[], sex: Sex): string {
  return shapes
    .map((shape) => listPoints(shape, sex))
    .flatMap((points) => [buildClosedCurve(points), buildClosedCurve(mirrorPoints(points))])
    .join('');
}
