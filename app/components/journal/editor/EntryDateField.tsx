import { useTranslation } from 'react-i18next';
import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { DateField } from '../../common/DateField';

export function EntryDateField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const value = useEntryFormValue(form, (values) => values.date);
  return (
    <DateField label={t('journal.editor.date')} value={value} onChange={(date) => form.setValues({ date })} />
  );
}
