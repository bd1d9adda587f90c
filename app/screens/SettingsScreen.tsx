import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { Divider } from '../components/common/Divider';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { AppearanceCard } from '../components/settings/AppearanceCard';
import { DeleteAllButton } from '../components/settings/DeleteAllButton';
import { ExportCard } from '../components/settings/ExportCard';
import { HomeCityRow } from '../components/settings/HomeCityRow';
import { IconLabel } from '../components/settings/IconLabel';
import { LanguageRow } from '../components/settings/LanguageRow';
import { RestoreRow } from '../components/settings/RestoreRow';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen sceneId="village" title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <SectionTitle icon="color-palette" title={t('settings.sections.appearance')} />
      <AppearanceCard />

      <SectionTitle icon="earth" title={t('settings.sections.region')} />
      <Card>
        <LanguageRow />
        <Divider />
        <HomeCityRow />
      </Card>

      <SectionTitle icon="lock-closed" title={t('settings.sections.data')} />
      <ExportCard />
      <Card>
        <RestoreRow />
        <Divider />
        <IconLabel
          icon="cloud-offline"
          tone="warning"
          title={t('settings.noCloudBackup.title')}
          description={t('settings.noCloudBackup.message')}
        />
      </Card>
      <Card>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('settings.about.title')}
          subtitle={t('settings.about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <DeleteAllButton />
    </Screen>
  );
}
