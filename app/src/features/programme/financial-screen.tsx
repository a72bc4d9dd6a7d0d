import { buildMark } from '@triada/domain/habits/marks';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { useRecords } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigation';
import { SectionHeader } from '../../ui/section-header';
import { useHabitDay, type HabitDay } from '../habits/use-habit-day';
import { LessonScreen } from './lesson-screen';
import { programmeStrings } from './strings';
import { useDailyLesson } from './use-daily-lesson';

function FinancialLesson({ day }: { day: HabitDay }): ReactNode {
  const t = useStrings(programmeStrings);
  const { formatMoney } = useFormatters();
  const { store } = useSession();
  const lesson = useDailyLesson('financial', day);
  const entries = useRecords('moneyEntry', { dates: [day.today] });
  const isMissing = day.missingModules.includes('financial');

  async function confirmAction(): Promise<void> {
    await store.saveChanges([buildMark('financial', getDeviceTime())]);
    navigateBack();
  }

  return (
    <LessonScreen
      module="financial"
      lesson={lesson}
      finishButton={isMissing && <Button label={t('confirmAction')} onPress={confirmAction} />}
    >
      <SectionHeader title={t('moneyEntries')} />
      <ListCard>
        {entries?.map(({ id, kind, note, amountCents }) => (
          <ListRow
            key={id}
            title={t(`kind.${kind}`)}
            subtitle={note}
            value={formatMoney(amountCents)}
            trailing={<DeleteRecordButton type="moneyEntry" id={id} name={t(`kind.${kind}`)} />}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('addMoneyEntry')}
        onPress={() => router.navigate('/money/new')}
      />
    </LessonScreen>
  );
}

export function FinancialScreen(): ReactNode {
  const day = useHabitDay();
  return day && <FinancialLesson day={day} />;
}
