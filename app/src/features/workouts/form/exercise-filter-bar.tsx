import { MAX_EXERCISE_NAME_LENGTH, MUSCLE_GROUPS } from '@triada/domain/workouts/records';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Input } from '../../../ui/input';
import { SCREEN_PADDING } from '../../../ui/theme';
import { exerciseStrings } from '../exercise-strings';
import { muscleStrings } from '../muscle-strings';
import type { ExerciseFilter } from './use-exercise-options';

interface ExerciseFilterBarProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilterBar({ filter, onChange }: ExerciseFilterBarProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const tMuscles = useStrings(muscleStrings);
  return (
    <View>
      <View style={styles.search}>
        <Input
          label={t('search')}
          placeholder={t('search')}
          leading={<Icon icon={Search} color="muted" size={20} />}
          autoCorrect={false}
          maxLength={MAX_EXERCISE_NAME_LENGTH}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('muscleFilter')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...MUSCLE_GROUPS].map((muscleGroup) => (
          <Chip
            key={muscleGroup ?? 'all'}
            role="radio"
            label={muscleGroup ? tMuscles(`muscle.${muscleGroup}`) : t('allMuscles')}
            isSelected={muscleGroup === filter.muscleGroup}
            onPress={() => onChange({ ...filter, muscleGroup })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 4 },
});
