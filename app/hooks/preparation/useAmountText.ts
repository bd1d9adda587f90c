import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatAmount, formatMoney, type AmountError } from '../../domain/amount';
import { MAX_AMOUNT } from '../../types/userData';

const EXAMPLE_AMOUNT = 3999;

export function useAmountText() {
  const { t } = useTranslation();
  const { localeTag } = useLanguage();

  function getMoneyText(amount: number, currency: string): string {
    return formatMoney(amount, currency, localeTag);
  }

  function getAmountErrorText(error: AmountError | null): string | undefined {
    if (!error) return undefined;
    return t(`preparation.amountErrors.${error}`, {
      example: formatAmount(EXAMPLE_AMOUNT, localeTag),
      maximum: formatAmount(MAX_AMOUNT, localeTag),
    });
  }

  return { getMoneyText, getAmountErrorText };
}
