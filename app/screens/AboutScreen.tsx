import { useTranslation } from 'react-i18next';
import appConfig from '../../app.json';
import appIcon from '../assets/icons/icon.png';
import { AppText } from '../components/common/AppText';
import { Thumbnail } from '../components/common/Artwork';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { Column, Row } from '../components/common/Stack';
import { PrivacyPromises } from '../components/settings/PrivacyPromises';
import { SPACING } from '../constants/layout';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen
      sceneId="forest"
      title={t('settings.about.title')}
      subtitle={t('settings.about.version', { version: appConfig.expo.version })}
    >
      <Card>
        <Row gap={SPACING.gutter}>
          <Thumbnail source={appIcon} size={64} />
          <Column isFlexible>
            <AppText preset="heading">{t('common.appName')}</AppText>
            <AppText preset="quote" color="muted">
              {t('settings.about.tagline')}
            </AppText>
          </Column>
        </Row>
      </Card>
      <SectionTitle icon="shield-checkmark" title={t('settings.about.promiseTitle')} />
      <PrivacyPromises />
      <Notice tone="link" icon="information-circle" message={t('settings.about.contentNote')} />
      <Card>
        <ListRow
          icon="ribbon"
          title={t('settings.licences.title')}
          subtitle={t('settings.licences.description')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
    </Screen>
  );
}
