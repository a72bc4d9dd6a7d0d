import type { ServerFeature } from '../../feature';
import { registerMealPlanRoutes } from './routes';

export const mealPlansFeature: ServerFeature = { registerRoutes: registerMealPlanRoutes };
