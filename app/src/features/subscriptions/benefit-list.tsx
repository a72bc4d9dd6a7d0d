import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Images from 'lucide-react-native/icons/images';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Network from 'lucide-react-native/icons/network';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { Audience } from './audience';
import { offerStrings } from './offer-strings';

const BENEFITS = {
  member: [
    { name: 'mealPlans', icon: Utensils, tone: 'body' },
    { name: 'platePhoto', icon: Camera, tone: 'streak' },
    { name: 'progressPhotos', icon: Images, tone: 'mind' },
    { name: 'posting', icon: MessageCircleHeart, tone: 'money' },
  ],
  ambassador: [
    { name: 'clients', icon: UsersRound, tone: 'mind' },
    { name: 'sales', icon: HandCoins, tone: 'money' },
    { name: 'advisor', icon: BellRing, tone: 'streak' },
    { name: 'team', icon: Network, tone: 'mind' },
    { name: 'personal', icon: Sparkles, tone: 'body' },
  ],
} as const;

export function BenefitList({ audience }: { audience: Audience }): ReactNode {
  const t = useStrings(offerStrings);
  return (
    <ListCard>
      {BENEFITS[audience].map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} size={40} />}
          title={t(`benefit.${name}`)}
          subtitle={t(`benefitDetail.${name}`)}
        />
      ))}
    </ListCard>
  );
}
