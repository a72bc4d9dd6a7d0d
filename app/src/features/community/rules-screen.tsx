import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { ListCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { RuleList } from './rule-list';
import { ruleStrings } from './rule-strings';

export function RulesScreen(): ReactNode {
  const t = useStrings(ruleStrings);
  return (
    <Screen header={<Header title={t('title')} />}>
      <RuleList />
      <ListCard>
        <ListRow
          title={t('blockedTitle')}
          leading={<Icon icon={Ban} />}
          onPress={() => router.navigate('/community/blocked')}
        />
      </ListCard>
    </Screen>
  );
}
