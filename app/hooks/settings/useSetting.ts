import { useUserData } from '../../contexts/UserDataContext';
import type { Settings } from '../../types/userData';
import { useOptimisticSave } from '../useOptimisticSave';
import { useUpdateSettings } from '../useUpdateSettings';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const savedValue = useUserData((data) => data.settings[name]);
  const updateSettings = useUpdateSettings();
  return useOptimisticSave(savedValue, (value) => updateSettings({ [name]: value }));
}
