import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

/** Each arrow points the way that its bars do in the chart. */
export const KIND_STYLES = {
  saving: { tone: 'money', icon: ArrowUp },
  expense: { tone: 'streak', icon: ArrowDown },
} as const;
