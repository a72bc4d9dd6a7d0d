import type { Diet, Profile } from '../profile/records';

const ACTIVITY_FACTORS = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725 };
const RESTING_KCAL_OFFSETS = { female: -161, male: 5 };

export const MIN_TARGET_KCAL = { female: 1200, male: 1500 };
export const MAX_DEFICIT_KCAL = 500;
const MAX_DEFICIT_FRACTION = 0.2;
const SURPLUS_FRACTION = 0.1;
const UNDERWEIGHT_BMI = 18.5;

export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };
const PROTEIN_G_PER_KG = { lose: 1.4, maintain: 1.2, gain: 1.6 };
/** Weight above this BMI is mostly fat, which adds little to the protein requirement. */
const MAX_PROTEIN_BMI = 25;
const PROTEIN_ENERGY_FRACTION = { min: 0.15, max: 0.3 };
const FAT_ENERGY_FRACTION = 0.3;

export interface EnergyInputs extends Pick<
  Profile,
  'sex' | 'birthYear' | 'heightCm' | 'goal' | 'activityLevel'
> {
  weightKg: number;
  diet: Pick<Diet, 'pregnant' | 'breastfeeding'>;
  currentYear: number;
}

/** The safety rule that determined a target. */
export type EnergyLimit =
  'deficitKcalCap' | 'deficitFractionCap' | 'calorieFloor' | 'pregnant' | 'breastfeeding' | 'underweight';

export interface EnergyTarget {
  /** The energy that keeps the current weight. */
  maintenanceKcal: number;
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
  appliedLimit: EnergyLimit | null;
}

function computeMaintenanceKcal(inputs: EnergyInputs): number {
  const ageYears = inputs.currentYear - inputs.birthYear;
  // The Mifflin-St Jeor equation.
  const restingKcal =
    10 * inputs.weightKg + 6.25 * inputs.heightCm - 5 * ageYears + RESTING_KCAL_OFFSETS[inputs.sex];
  return Math.round(restingKcal * ACTIVITY_FACTORS[inputs.activityLevel]);
}

function computeWeightAtBmi(bmi: number, heightCm: number): number {
  return bmi * (heightCm / 100) ** 2;
}

function findDeficitBlocker({ diet, weightKg, heightCm }: EnergyInputs): EnergyLimit | null {
  if (diet.pregnant) return 'pregnant';
  if (diet.breastfeeding) return 'breastfeeding';
  return weightKg < computeWeightAtBmi(UNDERWEIGHT_BMI, heightCm) ? 'underweight' : null;
}

function applyGoal(
  inputs: EnergyInputs,
  maintenanceKcal: number,
): Pick<EnergyTarget, 'kcal' | 'appliedLimit'> {
  if (inputs.goal === 'maintain') return { kcal: maintenanceKcal, appliedLimit: null };
  if (inputs.goal === 'gain')
    return { kcal: Math.round(maintenanceKcal * (1 + SURPLUS_FRACTION)), appliedLimit: null };

  const blocker = findDeficitBlocker(inputs);
  if (blocker) return { kcal: maintenanceKcal, appliedLimit: blocker };

  const fractionCapKcal = Math.floor(maintenanceKcal * MAX_DEFICIT_FRACTION);
  return fractionCapKcal < MAX_DEFICIT_KCAL
    ? { kcal: maintenanceKcal - fractionCapKcal, appliedLimit: 'deficitFractionCap' }
    : { kcal: maintenanceKcal - MAX_DEFICIT_KCAL, appliedLimit: 'deficitKcalCap' };
}

function computeMacroTargets(
  { goal, weightKg, heightCm }: EnergyInputs,
  kcal: number,
): Pick<EnergyTarget, 'proteinG' | 'carbsG' | 'fatG'> {
  const referenceWeightKg = Math.min(weightKg, computeWeightAtBmi(MAX_PROTEIN_BMI, heightCm));
  const requiredProteinKcal = referenceWeightKg * PROTEIN_G_PER_KG[goal] * KCAL_PER_GRAM.proteinG;
  const proteinKcal = Math.min(
    Math.max(requiredProteinKcal, kcal * PROTEIN_ENERGY_FRACTION.min),
    kcal * PROTEIN_ENERGY_FRACTION.max,
  );
  const fatKcal = kcal * FAT_ENERGY_FRACTION;
  return {
    proteinG: Math.round(proteinKcal / KCAL_PER_GRAM.proteinG),
    carbsG: Math.round((kcal - proteinKcal - fatKcal) / KCAL_PER_GRAM.carbsG),
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fatG),
  };
}

/** Computes the daily energy and macronutrient targets. */
export function computeEnergyTarget(inputs: EnergyInputs): EnergyTarget {
  const maintenanceKcal = computeMaintenanceKcal(inputs);
  const goalTarget = applyGoal(inputs, maintenanceKcal);
  const kcal = Math.max(goalTarget.kcal, MIN_TARGET_KCAL[inputs.sex]);
  const appliedLimit = kcal > goalTarget.kcal ? 'calorieFloor' : goalTarget.appliedLimit;
  return { maintenanceKcal, kcal, appliedLimit, ...computeMacroTargets(inputs, kcal) };
}
