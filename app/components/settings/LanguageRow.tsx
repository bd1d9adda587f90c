import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES } from '../../constants/languageNames';
import { RADII, SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getDeviceLanguage } from '../../domain/language';
import { useSetting } from '../../hooks/settings/useSetting';
import { LANGUAGES, type Language } from '../../types/language';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export function LanguageRow() {
  const { t } = useTranslation();
  const { device } = useLanguage();
  const [selectedLanguage, setLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceLanguageName = LANGUAGE_NAMES[getDeviceLanguage(device.languageTags)];

  function selectLanguage(language: Language | null) {
    setIsSheetOpen(false);
    setLanguage(language);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language.title')}
        subtitle={
          selectedLanguage
            ? LANGUAGE_NAMES[selectedLanguage]
            : t('settings.language.followingDevice', { language: deviceLanguageName })
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsSheetOpen(false)}>
          <Card role="radiogroup" aria-label={t('settings.language.title')} style={{ gap: SPACING.xxs }}>
            <ListRow
              icon="phone-portrait"
              title={t('settings.language.followDevice')}
              subtitle={deviceLanguageName}
              isSelected={selectedLanguage === null}
              onPress={() => selectLanguage(null)}
            />
            <Divider />
            {LANGUAGES.map((language) => (
              <ListRow
                key={language}
                leading={<LanguageCode language={language} />}
                title={LANGUAGE_NAMES[language]}
                isSelected={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

function LanguageCode({ language }: { language: Language }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.code, { backgroundColor: colors.linkSoft }]}>
      <AppText preset="label" color="link" maxFontSizeMultiplier={1}>
        {language.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    width: 40,
    minHeight: 36,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
