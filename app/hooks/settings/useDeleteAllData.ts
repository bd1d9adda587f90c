import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useRepository } from '../../contexts/UserDataContext';

/** The returned function resolves to false when a step fails. Calling it again finishes the deletion. */
export function useDeleteAllData(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { files } = useServices();
  const repository = useRepository();
  const showToast = useShowToast();

  return async () => {
    const results = await Promise.allSettled([repository.deleteAll(), files.deleteSharedFiles()]);
    const isDeleted = results.every((result) => result.status === 'fulfilled');
    if (isDeleted) showToast({ message: t('settings.deleteAll.done') });
    return isDeleted;
  };
}
