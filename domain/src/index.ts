export { streakOn } from './habits/streak';
export { parseCents } from './input/numbers';
