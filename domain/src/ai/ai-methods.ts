import type { z } from 'zod';
import { adviseSalesMethod } from '../advisor/contract';
import { planMealsMethod } from '../meal-plans/plan-meals-method';
import { analyzePlateMethod } from '../plates/analyze-plate-method';

// prettier-ignore
export const AI_METHODS = {
  adviseSales: adviseSalesMethod,
  analyzePlate: analyzePlateMethod,
  planMeals: planMealsMethod,
};

export type AiMethodName = keyof typeof AI_METHODS;
export type AiInput<Name extends AiMethodName> = z.output<(typeof AI_METHODS)[Name]['input']>;
export type AiOutput<Name extends AiMethodName> = z.output<(typeof AI_METHODS)[Name]['output']>;

export const AI_METHOD_NAMES = Object.keys(AI_METHODS) as AiMethodName[];
