import { JOURNAL_LENGTH_LIMITS } from '@triada/domain/programme/records';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { TextField } from '../../../forms/text-field';
import { useStrings } from '../../../i18n/strings';
import { Column, Row } from '../../../ui/layout';
import { Footnote } from '../../../ui/notice';
import { journalStrings } from './strings';

export function JournalField({ control }: { control: Control<{ text: string }> }): ReactNode {
  const t = useStrings(journalStrings);
  const missingCount = JOURNAL_LENGTH_LIMITS.min - useWatch({ control, name: 'text' }).trim().length;

  return (
    <Column gap={4}>
      <TextField
        control={control}
        name="text"
        label={t('journal')}
        isLabelHidden
        placeholder={t('journalPlaceholder')}
        errorText={t('journalError', JOURNAL_LENGTH_LIMITS)}
        maxLength={JOURNAL_LENGTH_LIMITS.max}
        multiline
      />
      <Row wrap justify="space-between">
        <Footnote icon={Lock} text={t('private')} />
        {missingCount > 0 ? (
          <Footnote icon={Pencil} text={t('charactersLeft', { count: missingCount })} />
        ) : (
          <Footnote icon={Check} color="money" text={t('longEnough')} />
        )}
      </Row>
    </Column>
  );
}
