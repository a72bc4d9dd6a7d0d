import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { LockedFeature } from '../subscriptions/locked-feature';
import { useCanEditBusiness } from './queries';

/** Replaces a form's screen while the console is read-only. */
export function EditGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (useCanEditBusiness()) return children;
  return (
    <Screen header={<Header title={title} />}>
      <LockedFeature capability="businessWrite" />
    </Screen>
  );
}

export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState icon={SearchX} title={t('error.not_found')} />
    </Screen>
  );
}
