import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { replaceCurrency } from '../../domain/preparation/budget';
import { fitsLength } from '../../domain/text';
import { useDraft } from '../../hooks/useDraft';
import { useSilentSave } from '../../hooks/useSave';
import { MAX_LENGTHS } from '../../types/userData';
import { Dialog } from '../common/Dialog';
import { CurrencyField } from './BudgetFields';

interface CurrencyDialogProps {
  tripId: string;
  currency: string;
  onClose: () => void;
}

const draftSchema = v.string();

export function CurrencyDialog({ tripId, currency, onClose }: CurrencyDialogProps) {
  const { t } = useTranslation();
  const save = useSilentSave();
  const { value, setValue, discardDraft } = useDraft(`currency:${tripId}:${currency}`, draftSchema, currency);

  async function saveCurrency(): Promise<boolean> {
    const isSaved = await save((data, context) =>
      replaceCurrency(data, { tripId, oldCurrency: currency, newCurrency: value }, context),
    );
    if (isSaved) discardDraft();
    return isSaved;
  }

  return (
    <Dialog
      title={t('preparation.budget.changeCurrency')}
      message={t('preparation.budget.changeCurrencyMessage')}
      confirmLabel={t('common.save')}
      onConfirm={() => (fitsLength(value, MAX_LENGTHS.currency) ? saveCurrency() : undefined)}
      onCancel={discardDraft}
      onClose={onClose}
    >
      <CurrencyField autoFocus value={value} onChangeText={setValue} />
    </Dialog>
  );
}
