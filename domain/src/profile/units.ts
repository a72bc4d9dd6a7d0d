import { z } from 'zod';
import { parseNumber, roundToDecimals } from '../input/numbers';
import type { Country } from './country';

export const unitSystemSchema = z.enum(['metric', 'us']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** Records store metric values at full precision. A display unit only affects input and output. */
export interface DisplayUnit {
  symbol: string;
  metricFactor: number;
}

export type DisplayUnits = Record<'weight' | 'length' | 'distance', DisplayUnit>;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const MAX_HEIGHT_METERS = 3;

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: {
    weight: { symbol: 'kg', metricFactor: 1 },
    length: { symbol: 'cm', metricFactor: 1 },
    distance: { symbol: 'km', metricFactor: 1 },
  },
  us: {
    weight: { symbol: 'lb', metricFactor: 0.45359237 },
    length: { symbol: 'in', metricFactor: CM_PER_INCH },
    distance: { symbol: 'mi', metricFactor: 1.609344 },
  },
};

export function getDefaultUnits(country: Country): UnitSystem {
  return country === 'US' ? 'us' : 'metric';
}

/** Parses a height in centimetres, or in metres ("1.62"), which is how people in Mexico state it. */
export function parseHeightCm(text: string): number | null {
  const height = parseNumber(text.replace(/c?m\s*$/i, ''));
  return height !== null && height < MAX_HEIGHT_METERS ? roundToDecimals(height * 100, 1) : height;
}

export function convertToMetric(displayValue: number, unit: DisplayUnit): number {
  return displayValue * unit.metricFactor;
}

export function convertFromMetric(metricValue: number, unit: DisplayUnit, decimalCount = 1): number {
  return roundToDecimals(metricValue / unit.metricFactor, decimalCount);
}

/** Converts metric limits, rounding inward so that both displayed limits are valid inputs. */
export function convertLimits(limits: { min: number; max: number }, unit: DisplayUnit): typeof limits {
  return {
    min: Math.ceil((limits.min / unit.metricFactor) * 10) / 10,
    max: Math.floor((limits.max / unit.metricFactor) * 10) / 10,
  };
}

export function convertToFeetAndInches(lengthCm: number): FeetAndInches {
  const totalInches = Math.round(lengthCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertFromFeetAndInches({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}
