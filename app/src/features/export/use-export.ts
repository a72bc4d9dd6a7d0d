import { EXPORT_MIME_TYPE, EXPORT_ROUTE, getExportFileName } from '@triada/domain/export/endpoints';
import { useState } from 'react';
import { buildPath } from '../../api/send-request';
import { useCancellableCall } from '../../api/use-cancellable-call';
import { useLocale } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { useAccount, useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { useSendUnsentWork } from '../accounts/use-send-unsent-work';

interface Export {
  isPending: boolean;
  isFinished: boolean;
  downloadedBytes: number;
  /** The failure of the last export, or null. */
  error: unknown;
  startExport: () => Promise<void>;
  cancelExport: () => void;
}

/** Sends unsent work, downloads the account's zip and opens the share sheet. Unmounting cancels it. */
export function useExport(): Export {
  const { apiConnection, share } = usePorts();
  const { api } = useSession();
  const sendUnsentWork = useSendUnsentWork();
  const { isPending, error, runCall, cancelCall } = useCancellableCall();
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  const [isFinished, setIsFinished] = useState(false);
  const path = buildPath(
    { method: 'GET', path: EXPORT_ROUTE },
    { userId: useAccount().id },
    { locale: useLocale() },
  );

  async function shareExport(signal: AbortSignal): Promise<void> {
    await sendUnsentWork();
    await api.sendWithToken((accessToken) =>
      share.shareDownload({
        url: apiConnection.apiUrl + path,
        accessToken,
        fileName: getExportFileName(getDeviceTime().date),
        mimeType: EXPORT_MIME_TYPE,
        signal,
        onProgress: setDownloadedBytes,
      }),
    );
    setIsFinished(true);
  }

  async function startExport(): Promise<void> {
    setDownloadedBytes(0);
    setIsFinished(false);
    await runCall(shareExport);
  }

  return { isPending, isFinished, downloadedBytes, error, startExport, cancelExport: cancelCall };
}
