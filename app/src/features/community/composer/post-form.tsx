import { MAX_POST_LENGTH } from '@triada/domain/community/post';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { TextField } from '../../../forms/text-field';
import { useStrings } from '../../../i18n/strings';
import { useAccount } from '../../../sync/session-context';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/field';
import { Header } from '../../../ui/header';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { MedalField, PhotosField } from './attachment-fields';
import { composerStrings } from './strings';
import { usePostForm } from './use-post-form';

export function PostForm(): ReactNode {
  const t = useStrings(composerStrings);
  const { name } = useAccount();
  const { form, submitPost } = usePostForm();
  const { control } = form;
  const failureMessage = useFormState({ control }).errors.root?.message;
  const [text, photoIds, medalCode] = useWatch({ control, name: ['text', 'photoIds', 'medalCode'] });
  const lengths = { length: text.trim().length, maxLength: MAX_POST_LENGTH };

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <>
          {failureMessage !== undefined && <FieldError message={failureMessage} />}
          <Button label={t('publish')} onPress={submitPost} />
        </>
      }
    >
      <Row>
        <Avatar name={name} />
        <Column fill gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{t('audience')}</Text>
        </Column>
      </Row>
      <TextField
        multiline
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        hint={t('characterCount', lengths)}
        errorText={lengths.length > MAX_POST_LENGTH ? t('tooLong', lengths) : t('empty')}
      />
      <PhotosField value={photoIds} onChange={(ids) => form.setValue('photoIds', ids)} />
      <MedalField value={medalCode ?? null} onChange={(code) => form.setValue('medalCode', code)} />
    </Screen>
  );
}
