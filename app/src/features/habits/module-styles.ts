import type { HabitModule } from '@triada/domain/habits/records';
import Brain from 'lucide-react-native/icons/brain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const MODULE_STYLES: Record<HabitModule, { tone: Tone; icon: IconSource }> = {
  physical: { tone: 'body', icon: Dumbbell },
  mental: { tone: 'mind', icon: Brain },
  financial: { tone: 'money', icon: PiggyBank },
};
