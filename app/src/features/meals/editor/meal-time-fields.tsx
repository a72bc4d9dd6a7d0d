import type { LocalDateTime } from '@triada/domain/time/calendar';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { useToday } from '../../../time/clock';
import { DateTimeInput } from '../../../ui/date-time-input';
import { Row } from '../../../ui/layout';
import { mealStrings } from '../strings';
import type { MealFormValues } from './meal-form';

/** `date` and `time` are the form's values, or the defaults that stand for absent ones. */
export const MealTimeFields = memo(function MealTimeFields({
  control,
  date,
  time,
}: LocalDateTime & { control: Control<MealFormValues> }): ReactNode {
  const t = useStrings(mealStrings);
  const today = useToday();
  const { onChange: setDate } = useController({ control, name: 'date' }).field;
  const { onChange: setTime } = useController({ control, name: 'time' }).field;

  return (
    <Row wrap gap={8}>
      <View style={styles.field}>
        <DateTimeInput mode="date" label={t('date')} maxDate={today} value={date} onChange={setDate} />
      </View>
      <View style={styles.field}>
        <DateTimeInput mode="time" label={t('time')} value={time} onChange={setTime} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
