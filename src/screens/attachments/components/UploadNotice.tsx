import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Banner, useAction } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { usePendingUploadsQuery } from '../../../store/endpoints/attachment.endpoints';
import { useServices } from '../../../store/hooks';
import { requireWorkspace } from '../../../store/services';
import { isFileRefused } from '../../../sync/fileTransfer';

/** Reports the files that only this phone has: those of `workOrderId`, or of every order. */
export function UploadNotice({ workOrderId }: { workOrderId?: string }): ReactNode {
  const services = useServices();
  const [retryUploads, isRetrying] = useAction(() =>
    requireWorkspace(services).uploadScheduler.requestSync(),
  );
  const uploads = (usePendingUploadsQuery().data ?? []).filter(
    (upload) => !workOrderId || upload.workOrderId === workOrderId,
  );
  const errorCodes = uploads.flatMap(({ errorCode }) => errorCode ?? []);
  const [errorCode] = errorCodes;

  if (uploads.length === 0) return null;
  if (!errorCode) {
    const message = t('attachments.upload.pending', { fileCount: uploads.length });
    return <Banner tone="info" icon={CloudUpload} message={message} />;
  }
  const retryAction = { label: t('common.retry'), isLoading: isRetrying, onPress: retryUploads };
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={t('attachments.upload.failed', {
        fileCount: uploads.length,
        reason: formatError(errorCode),
      })}
      action={errorCodes.every(isFileRefused) ? undefined : retryAction}
    />
  );
}
