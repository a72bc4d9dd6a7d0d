import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@triada/domain/api/api-error';
import { MAX_POSTS_PER_DAY, postContentSchema, type PostContent } from '@triada/domain/community/post';
import { medalCodeSchema } from '@triada/domain/medals/medals';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { describeError } from '../../../api/describe-error';
import { SERVER_ERROR_TYPE } from '../../../forms/use-form-field';
import { useDraftForm } from '../../../forms/use-validated-form';
import { getTranslator, useStrings } from '../../../i18n/strings';
import { usePorts } from '../../../ports/ports';
import { useSession } from '../../../sync/session-context';
import { showToast } from '../../../ui/toast-store';
import { usePhotoStore } from '../../photos/use-photo-store';
import { createPostClient } from '../post-client';
import { refetchCommunity } from '../queries';
import { publishDraft } from './publish-draft';
import { composerStrings } from './strings';

function describeFailure(error: unknown): string {
  const t = getTranslator(composerStrings);
  const cause = describeError(error, {
    abusive_name: t('error.abusive_name'),
    medal_not_earned: t('error.medal_not_earned'),
    rate_limited: t('error.rate_limited', { maxCount: MAX_POSTS_PER_DAY }),
    invalid_image: t('error.photo'),
    photo_missing: t('error.photo'),
    not_found: t('error.photo'),
  });
  return t('draftKept', { cause });
}

/** The draft of a post, which takes the route's `medal` search parameter. A failure becomes a form error. */
export function usePostForm(): { form: UseFormReturn<PostContent>; submitPost: () => Promise<void> } {
  const t = useStrings(composerStrings);
  const session = useSession();
  const photoStore = usePhotoStore();
  const queryClient = useQueryClient();
  const postClient = createPostClient(usePorts().apiConnection, session.api);
  const { form, draft } = useDraftForm('post', postContentSchema, { text: '', photoIds: [] });

  const sharedMedalCode = medalCodeSchema.safeParse(useLocalSearchParams().medal).data;
  useEffect(() => {
    if (sharedMedalCode) form.setValue('medalCode', sharedMedalCode);
  }, [form, sharedMedalCode]);

  // Leaving the screen cancels an upload, and keeps the draft.
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function publishContent(content: PostContent): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const postId = await publishDraft(content, {
        session,
        photoStore,
        postClient,
        generateId: randomUUID,
        signal,
      });
      await draft.clear();
      showToast({ message: t('published') });
      router.dismissTo(`/community?newPostId=${postId}`);
    } catch (error) {
      if (hasErrorCode(error, 'abusive_text')) {
        form.setError(
          'text',
          { type: SERVER_ERROR_TYPE, message: t('error.abusive_text') },
          { shouldFocus: true },
        );
      } else {
        form.setError('root', { message: describeFailure(error) });
      }
    }
    // A refusal can mean that the cached membership is out of date.
    void refetchCommunity(queryClient);
  }

  return { form, submitPost: () => form.handleSubmit(publishContent)() };
}
