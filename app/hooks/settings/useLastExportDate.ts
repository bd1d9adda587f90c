import { useLanguage } from '../../contexts/LanguageContext';
import { useUserData } from '../../contexts/UserDataContext';

/** Returns the formatted date of the last complete export, or null before the first. */
export function useLastExportDate(): string | null {
  const { formatDate } = useLanguage();
  const lastExportedAt = useUserData((data) => data.settings.lastExportedAt);
  return lastExportedAt === null ? null : formatDate(new Date(lastExportedAt), 'full');
}
