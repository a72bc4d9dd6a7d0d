import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CARD_RADIUS, createStyles } from '../../ui/theme';
import { openCustomer } from '../business/navigation';
import { answerStrings } from './answer-strings';
import type { Reply } from './reply';
import type { Exchange } from './use-chat';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;
const AMOUNT_PATTERN = /(−?\$[\d,]+\.\d\d)/;

function ReplyCard({ sentences, rows = [] }: Reply): ReactNode {
  const t = useStrings(answerStrings);
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card>
      <Text aria-live="polite">
        {sentences
          .join(' ')
          .split(AMOUNT_PATTERN)
          .map((part, index) =>
            AMOUNT_PATTERN.test(part) ? (
              <Text key={index} variant="strong">
                {part}
              </Text>
            ) : (
              part
            ),
          )}
      </Text>
      {rows.length > 0 && (
        <View>
          {rows.slice(0, visibleRowCount).map(({ customer, detail, value }, index) => (
            <ListRow
              key={index}
              title={customer.name}
              subtitle={detail}
              value={value}
              onPress={() => openCustomer(customer.id)}
            />
          ))}
        </View>
      )}
      {rows.length > visibleRowCount && (
        <Button
          variant="text"
          color="money"
          label={t('moreRows')}
          onPress={() => setVisibleRowCount(visibleRowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}

export function ExchangeBubbles({ question, reply }: Exchange): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.question}>
        <Text color="background">{question}</Text>
      </View>
      {reply && <ReplyCard {...reply} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.ink,
  },
}));
