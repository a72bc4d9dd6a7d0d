export { WorkoutHistoryScreen as default } from '../../../../features/workouts/workout-history-screen';
