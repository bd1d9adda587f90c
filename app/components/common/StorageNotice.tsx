import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useStorageFault } from '../../hooks/useStorageFault';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';

/** Explains why stored data is missing or read-only, and offers the way forward. */
export function StorageNotice() {
  const { t } = useTranslation();
  const { fault, collectionNames, resolveFault } = useStorageFault();
  if (!fault) return null;

  const collections = collectionNames
    .map((name) => t(`storage.collections.${name}`))
    .join(t('common.listSeparator'));
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t(`storage.${fault}.title`)}
      message={t(`storage.${fault}.message`)}
    >
      {collections !== '' && <AppText preset="label">{t('storage.affected', { collections })}</AppText>}
      <Button
        label={fault === 'damaged' ? t('storage.damaged.action') : t('common.retry')}
        isCompact
        onPress={resolveFault}
        style={{ alignSelf: 'flex-start', marginTop: SPACING.sm }}
      />
    </Notice>
  );
}
