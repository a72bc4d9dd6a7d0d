import { MUSCLE_GROUPS } from '@triada/domain/workouts/records';
import { expect, test } from 'vitest';
import { MUSCLE_SHAPES } from './body-shapes';

test.each(MUSCLE_GROUPS)('the diagram has a shape for %s', (muscleGroup) => {
  expect({ ...MUSCLE_SHAPES.front, ...MUSCLE_SHAPES.back }).toHaveProperty(muscleGroup);
});
