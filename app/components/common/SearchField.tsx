import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" color="muted" />}
      trailing={
        query !== '' && (
          <View style={{ marginRight: -SPACING.stack }}>
            <RoundButton
              icon="close-circle"
              variant="plain"
              accessibilityLabel={t('common.clearSearch')}
              onPress={() => onChangeQuery('')}
            />
          </View>
        )
      }
    />
  );
}
