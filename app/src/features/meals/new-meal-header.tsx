import type { ReactNode } from 'react';
import { useDayLabel } from '../../i18n/use-day-label';
import { Badge } from '../../ui/badge';
import { Header } from '../../ui/header';

export function NewMealHeader({
  title,
  pastDate,
}: {
  title: string;
  pastDate: string | undefined;
}): ReactNode {
  const getDayLabel = useDayLabel();
  const badge = pastDate !== undefined && <Badge tone="streak" label={getDayLabel(pastDate)} />;
  return <Header title={title} trailing={badge} />;
}
