import { dateSchema } from '@triada/domain/time/calendar';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from './clock';

/** Returns the route's `date` parameter if it is a valid date before today. */
export function usePastDateParameter(): string | undefined {
  const today = useToday();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data;
  return date !== undefined && date < today ? date : undefined;
}
