import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { CategoryChips } from '../CategoryChips';

export function CategoryField({ form }: { form: EntryForm }) {
  const selectedCategory = useEntryFormValue(form, (values) => values.category);
  return (
    <CategoryChips
      selectedCategory={selectedCategory}
      onSelect={(category) => form.setValues({ category })}
    />
  );
}
