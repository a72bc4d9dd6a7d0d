import type { HealthSource } from '@triada/domain/health/source';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { healthStrings } from './strings';

export function ImportLabel({ source }: { source: HealthSource }): ReactNode {
  const t = useStrings(healthStrings);
  return <Text variant="caption">{t('importedFrom', { platform: t(`platform.${source}`) })}</Text>;
}
