import type { Settings } from '../types/userData';
import { useSave } from './useSave';

export function useUpdateSettings(): (fields: Partial<Settings>) => Promise<boolean> {
  const save = useSave();
  return (fields) => save((data) => ({ settings: { ...data.settings, ...fields } }));
}
