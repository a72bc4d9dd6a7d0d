export { MuscleMapScreen as default } from '../../../../features/workouts/muscle-map-screen';
