export { saleFigures } from './business/sale-figures';
export { streakOn } from './habits/streak';
export { parseCents } from './input/numbers';
