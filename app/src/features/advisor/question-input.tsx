import { MAX_QUESTION_LENGTH } from '@triada/domain/advisor/contract';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/button';
import { Input, InputAccessory } from '../../ui/input';
import { advisorStrings } from './strings';

export function QuestionInput({ onSubmit }: { onSubmit: (question: string) => Promise<void> }): ReactNode {
  const t = useStrings(advisorStrings);
  const [text, setText] = useState('');

  function submitQuestion(): void {
    if (text.trim() === '') return;
    Keyboard.dismiss();
    setText('');
    void onSubmit(text.trim());
  }

  return (
    <Input
      label={t('ask')}
      placeholder={t('ask')}
      value={text}
      maxLength={MAX_QUESTION_LENGTH}
      enterKeyHint="send"
      trailing={
        <InputAccessory>
          <IconButton icon={Send} label={t('send')} onPress={submitQuestion} />
        </InputAccessory>
      }
      onChangeText={setText}
      onSubmitEditing={submitQuestion}
    />
  );
}
