import { convertLimits } from '@triada/domain/profile/units';
import { LOAD_LIMITS_KG, REP_LIMITS } from '@triada/domain/workouts/records';
import type { WorkoutFormValues } from '@triada/domain/workouts/workout-form';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { NumberField } from '../../../forms/number-field';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { useDisplayUnits } from '../../profile/profile-context';
import { exerciseStrings } from '../exercise-strings';
import { LOAD_DECIMAL_COUNT } from '../use-set-formatter';

/** Above this text scale the inputs need the width of the "last time" column. */
const MAX_FONT_SCALE_FOR_PREVIOUS_SET = 1.3;

type SetCells = Partial<Record<'setNumber' | 'previousSet' | 'load' | 'reps' | 'action', ReactNode>>;

/** Cells align at the top, so that an error under one input doesn't shift the others. */
function SetColumns({ minHeight, ...cells }: SetCells & { minHeight?: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { minHeight, justifyContent: 'center' } as const;
  return (
    <Row gap={4} align="flex-start" style={{ marginRight: -12 }}>
      <View style={[cellStyle, { width: 20 * fontScale }]}>{cells.setNumber}</View>
      {fontScale <= MAX_FONT_SCALE_FOR_PREVIOUS_SET && (
        <View style={[cellStyle, { flex: 1 }]}>{cells.previousSet}</View>
      )}
      <View style={{ flex: 1 }}>{cells.load}</View>
      <View style={{ flex: 1 }}>{cells.reps}</View>
      <View style={{ width: MIN_TARGET_SIZE }}>{cells.action}</View>
    </Row>
  );
}

export function SetHeaderRow(): ReactNode {
  const t = useStrings(exerciseStrings);
  const { weight } = useDisplayUnits();
  return (
    <SetColumns
      setNumber={<Text variant="caption">#</Text>}
      previousSet={<Text variant="caption">{t('column.lastTime')}</Text>}
      load={
        <Text variant="caption" align="center">
          {weight.symbol}
        </Text>
      }
      reps={
        <Text variant="caption" align="center">
          {t('column.reps')}
        </Text>
      }
    />
  );
}

interface SetRowProps {
  control: Control<WorkoutFormValues>;
  name: `exercises.${number}.sets.${number}`;
  setNumber: number;
  previousSet: ReactNode;
  onRemove: () => void;
}

export function SetRow({ control, name, setNumber, previousSet, onRemove }: SetRowProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const { weight } = useDisplayUnits();
  const inputProps = { control, isLabelHidden: true, isCompact: true, trailing: null };

  return (
    <SetColumns
      minHeight={MIN_TARGET_SIZE}
      setNumber={
        <Text variant="strong" color="body">
          {setNumber}
        </Text>
      }
      previousSet={previousSet}
      load={
        <NumberField
          {...inputProps}
          name={`${name}.loadKg`}
          unit={weight}
          decimalCount={LOAD_DECIMAL_COUNT}
          placeholder="0"
          label={t('loadLabel', { setNumber, unit: weight.symbol })}
          errorText={t('rangeError', convertLimits(LOAD_LIMITS_KG, weight))}
        />
      }
      reps={
        <NumberField
          {...inputProps}
          name={`${name}.reps`}
          inputMode="numeric"
          label={t('repsLabel', { setNumber })}
          errorText={t('rangeError', REP_LIMITS)}
        />
      }
      action={<IconButton icon={X} color="muted" label={t('removeSet', { setNumber })} onPress={onRemove} />}
    />
  );
}
