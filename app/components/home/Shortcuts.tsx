import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../contexts/ThemeContext';
import { useArchetypeColor } from '../../hooks/useArchetypeColor';
import { Chip } from '../common/Chip';
import { HorizontalScroll } from '../common/HorizontalScroll';

const CHIP_PROPS = { role: 'button', isGlass: true, style: { flexGrow: 1, paddingHorizontal: 10 } } as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const natureColor = useArchetypeColor('forestHideaway');
  const cityColor = useArchetypeColor('cityWander');
  return (
    <HorizontalScroll>
      <Chip
        {...CHIP_PROPS}
        icon="leaf"
        iconColor={natureColor}
        label={t('home.shortcuts.quietNature')}
        onPress={() => navigation.navigate('ScenarioList', { listId: 'quietNature' })}
      />
      <Chip
        {...CHIP_PROPS}
        icon="flash"
        iconColor={cityColor}
        label={t('home.shortcuts.cityEnergy')}
        onPress={() => navigation.navigate('ScenarioList', { listId: 'cityEnergy' })}
      />
      <Chip
        {...CHIP_PROPS}
        icon="dice"
        iconColor={colors.accent}
        label={t('home.shortcuts.surprise')}
        onPress={() => navigation.navigate('Surprise')}
      />
    </HorizontalScroll>
  );
}
