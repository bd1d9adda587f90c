import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../types/userData';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

interface AmountFieldProps extends FieldProps {
  label: string;
  currency?: string;
  error?: string;
}

export function AmountField({ currency, ...fieldProps }: AmountFieldProps) {
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      placeholder="0"
      trailing={
        currency ? (
          <AppText preset="label" color="muted">
            {currency.slice(0, MAX_LENGTHS.currency)}
          </AppText>
        ) : null
      }
    />
  );
}

export function CurrencyField(fieldProps: FieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('preparation.budget.currency')}
      placeholder={t('preparation.budget.currencyExamples')}
      lengthLimit={MAX_LENGTHS.currency}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
