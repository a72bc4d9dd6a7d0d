import type { Activity } from '@triada/domain/workouts/records';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Zap from 'lucide-react-native/icons/zap';
import type { IconSource } from '../../ui/icon';

const ICONS_BY_ACTIVITY = new Map<Activity, IconSource>([
  ['weights', Dumbbell],
  ['running', SportShoe],
  ['walking', Footprints],
  ['cycling', Bike],
  ['swimming', WavesLadder],
  ['dance', Music],
  ['yoga', Flower],
  ['hiit', Zap],
  ['soccer', Volleyball],
  ['hiking', Mountain],
]);

/** An activity that only a newer release defines gets a generic icon. */
export function getActivityIcon(activity: Activity): IconSource {
  return ICONS_BY_ACTIVITY.get(activity) ?? Zap;
}
