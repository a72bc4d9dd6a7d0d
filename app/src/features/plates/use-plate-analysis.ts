import { createEndpointError } from '@triada/domain/api/api-error';
import { analyzePlateEndpoint } from '@triada/domain/plates/endpoints';
import type { PlateItem } from '@triada/domain/plates/plate-items';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { useCancellableCall, type CancellableCall } from '../../api/use-cancellable-call';
import { useLocale } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { callAiEndpoint } from '../ai/call-ai-endpoint';
import { usePhotoStore } from '../photos/use-photo-store';

export interface PlateAnalysis extends Omit<CancellableCall, 'runCall'> {
  /** Whether the last call succeeded with no items. */
  isEmpty: boolean;
  analyzePhoto: (photoId: string) => Promise<void>;
}

/** Sends a photo on this device for analysis, and calls `onRecognized` if it has at least one food. */
export function usePlateAnalysis(onRecognized: (plateItems: PlateItem[]) => void): PlateAnalysis {
  const session = useSession();
  const photoStore = usePhotoStore();
  const locale = useLocale();
  const { runCall, ...call } = useCancellableCall();
  const [isEmpty, setIsEmpty] = useState(false);

  async function analyzePhoto(photoId: string): Promise<void> {
    setIsEmpty(false);
    const result = await runCall(async (signal) => {
      const jpeg = await photoStore.readPhoto(photoId, 'full');
      if (!jpeg) throw createEndpointError(analyzePlateEndpoint, 'invalid_image');
      const input = { locale, imageBase64: fromByteArray(jpeg) };
      return callAiEndpoint(session, analyzePlateEndpoint, { input, signal });
    });
    if (!result) return;
    if (result.items.length === 0) setIsEmpty(true);
    else onRecognized(result.items);
  }

  return { ...call, isEmpty, analyzePhoto };
}
