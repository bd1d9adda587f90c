import { useTranslation } from 'react-i18next';
import { useTheme } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/settings/useSetting';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SwitchRow } from './SwitchRow';
import { ThemePicker } from './ThemePicker';

export function AppearanceCard() {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const [hasParticles, setHasParticles] = useSetting('particles');
  const [isMotionReducedInApp, setIsMotionReducedInApp] = useSetting('reduceMotion');
  return (
    <Card>
      <ThemePicker />
      <Divider />
      <SwitchRow
        icon="sparkles"
        tone="warning"
        title={t('settings.particles.title')}
        description={t(
          hasParticles && isMotionReduced ? 'settings.particles.paused' : 'settings.particles.description',
        )}
        isOn={hasParticles}
        onChange={setHasParticles}
      />
      <Divider />
      <SwitchRow
        icon="pause-circle"
        tone="link"
        title={t('settings.reduceMotion.title')}
        description={t('settings.reduceMotion.description')}
        isOn={isMotionReducedInApp}
        onChange={setIsMotionReducedInApp}
      />
    </Card>
  );
}
