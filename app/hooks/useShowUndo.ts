import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';

/**
 * The returned function shows `message` with Undo. `undo` is a `useSilentSave` call: the toast holds the
 * only copy of the deleted record, so after a failed write it offers Retry.
 */
export function useShowUndo(): (message: string, undo: () => Promise<boolean>) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (message, undo) => {
    async function runUndo() {
      if (await undo()) return;
      showToast({
        message: t('common.saveFailed'),
        isError: true,
        action: { label: t('common.retry'), onPress: runUndo },
      });
    }
    showToast({ message, action: { label: t('common.undo'), onPress: runUndo } });
  };
}
