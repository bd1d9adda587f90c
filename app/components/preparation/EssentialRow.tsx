import { useChecklistItem } from '../../hooks/preparation/useChecklist';
import { ItemCheckbox } from './ItemCheckbox';

interface EssentialRowProps {
  tripId: string;
  itemId: string;
}

export function EssentialRow({ tripId, itemId }: EssentialRowProps) {
  const item = useChecklistItem(tripId, itemId);
  return item ? <ItemCheckbox item={item} badge="list" /> : null;
}
