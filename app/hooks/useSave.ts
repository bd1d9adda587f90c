import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { useRepository } from '../contexts/UserDataContext';
import type { ChangeContext, UserData, UserDataChange } from '../types/userData';

export type Operation = (data: UserData, context: ChangeContext) => UserDataChange;

/** Resolves to true once the change is stored, and to false after a failed write, which changes nothing. */
type Save = (operation: Operation) => Promise<boolean>;

/** For a dialog, which covers the toast and shows the failure itself. */
export function useSilentSave(): Save {
  const repository = useRepository();
  const { getNow, createId } = useServices();
  return (operation) =>
    repository
      .update((data) => operation(data, { now: getNow().toISOString(), createId }))
      .then(
        () => true,
        () => false,
      );
}

/** Shows "Couldn't save — try again" when the write fails. */
export function useSave(): Save {
  const { t } = useTranslation();
  const saveSilently = useSilentSave();
  const showToast = useShowToast();
  return async (operation) => {
    const isSaved = await saveSilently(operation);
    if (!isSaved) showToast({ message: t('common.saveFailed'), isError: true });
    return isSaved;
  };
}
