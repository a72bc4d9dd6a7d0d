import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Screen, ScreenFrame } from '../../ui/screen';
import { SCREEN_PADDING } from '../../ui/theme';
import { AiCallStatus } from '../ai/ai-call-status';
import { BusinessNotice } from '../business/business-notice';
import { useCanEditBusiness } from '../business/queries';
import { ActionsCard } from './actions-card';
import { ExchangeBubbles } from './exchange-bubbles';
import { QuestionInput } from './question-input';
import { advisorStrings } from './strings';
import { useBusinessFigures, type BusinessFigures } from './use-business-figures';
import { useChat } from './use-chat';

const SUGGESTED_TOPICS = [
  'debts',
  'repurchases',
  'inactive',
  'sales',
  'bestProduct',
  'bestCustomer',
] as const;
const CONTENT_STYLE = { gap: 12, padding: SCREEN_PADDING, paddingTop: 8 };

function AdvisorChat({ figures }: { figures: BusinessFigures }): ReactNode {
  const t = useStrings(advisorStrings);
  const scrollViewRef = useRef<ScrollView>(null);
  const { exchanges, call, askQuestion } = useChat(figures);
  const lastExchange = exchanges.at(-1);
  const suggestions = SUGGESTED_TOPICS.map((topic) => ({ topic, question: t(`suggestion.${topic}`) }));

  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - CONTENT_STYLE.paddingTop });
  }

  return (
    <ScreenFrame footer={<QuestionInput onSubmit={askQuestion} />}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
      >
        <ActionsCard figures={figures} />
        {exchanges.map((exchange, index) => (
          <Column key={index} onLayout={exchange === lastExchange ? scrollToExchange : undefined}>
            <ExchangeBubbles {...exchange} />
            {!exchange.reply && (
              <AiCallStatus
                call={call}
                pendingMessage={t('reading')}
                onRetry={() => askQuestion(exchange.question)}
              />
            )}
          </Column>
        ))}
        <Row wrap gap={8}>
          {suggestions.map(({ topic, question }) => (
            <Chip key={topic} label={question} onPress={() => askQuestion(question, topic)} />
          ))}
        </Row>
      </ScrollView>
    </ScreenFrame>
  );
}

export function AdvisorView(): ReactNode {
  const figures = useBusinessFigures();
  const canEdit = useCanEditBusiness();
  if (canEdit) return figures && <AdvisorChat figures={figures} />;
  return (
    <Screen>
      <BusinessNotice />
    </Screen>
  );
}
