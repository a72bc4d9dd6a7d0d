import type { ParsedCustomer } from '@triada/domain/business/customer-line';
import type { ListedLine } from '@triada/domain/business/customer-list';
import { formatPhone } from '@triada/domain/business/phone';
import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { CardSegment } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { ListScreen } from '../../../ui/screen';
import { StatTiles } from '../../../ui/stat-tiles';
import { ListHeader } from '../list-header';
import { importStrings } from './import-strings';

function LineRow({ line }: { line: ListedLine }): ReactNode {
  const t = useStrings(importStrings);
  const { formatMoney } = useFormatters();

  if (line.status === 'new') {
    const { name, phone, owedCents } = line.customer;
    const owedAmount = owedCents === undefined ? undefined : formatMoney(owedCents);
    return (
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={phone && formatPhone(phone)}
        value={owedAmount}
      />
    );
  }

  const isInvalid = line.status === 'invalid';
  return (
    <ListRow
      leading={
        <IconTile
          icon={isInvalid ? TriangleAlert : Minus}
          tone={isInvalid ? 'danger' : 'neutral'}
          size={40}
        />
      }
      title={t('line', { number: line.lineNumber, text: line.text })}
      subtitle={t(isInvalid ? `error.${line.error}` : `status.${line.status}`)}
    />
  );
}

interface ImportReviewProps {
  lines: ListedLine[];
  onSave: (customers: ParsedCustomer[]) => Promise<void>;
  onBack: () => void;
}

/** Shows how each line of a pasted list was read, with the invalid lines first. */
export function ImportReview({ lines, onSave, onBack }: ImportReviewProps): ReactNode {
  const t = useStrings(importStrings);
  const { formatMoney } = useFormatters();
  const [invalidLines, otherLines] = partition(lines, (line) => line.status === 'invalid');
  const customers = lines.flatMap((line) => (line.status === 'new' ? line.customer : []));

  return (
    <ListScreen
      header={<Header title={t('review')} onBack={onBack} />}
      footer={
        customers.length > 0 ? (
          <Button label={t('save', { count: customers.length })} onPress={() => onSave(customers)} />
        ) : (
          <Button label={t('fix')} onPress={onBack} />
        )
      }
      data={[...invalidLines, ...otherLines]}
      keyExtractor={(line) => String(line.lineNumber)}
      ListHeaderComponent={
        <ListHeader>
          <StatTiles
            stats={[
              { label: t('stat.new'), value: String(customers.length), color: 'money' },
              {
                label: t('stat.owed'),
                value: formatMoney(sumBy(customers, ({ owedCents = 0 }) => owedCents)),
              },
            ]}
          />
          {invalidLines.length > 0 && customers.length > 0 && (
            <Notice message={t('invalidNotice')} action={{ label: t('fix'), onPress: onBack }} />
          )}
        </ListHeader>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === lines.length - 1}>
          <LineRow line={item} />
        </CardSegment>
      )}
    />
  );
}
