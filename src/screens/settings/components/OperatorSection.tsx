import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { useOperatorLinks } from '../../../config/useOperatorLinks';
import { SettingsSection } from './SettingsSection';

const ICONS = {
  support: 'help-buoy-outline',
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
} as const;

export function OperatorSection() {
  const { t } = useTranslation();
  const operatorLinks = useOperatorLinks(['support', 'terms', 'privacy']);
  if (operatorLinks.length === 0) {
    return null;
  }

  return (
    <SettingsSection title={t('settings.sections.operator')}>
      {operatorLinks.map(({ name, openUrl }) => (
        <ListRow
          key={name}
          icon={ICONS[name]}
          title={t(`settings.operator.${name}.title`)}
          description={t(`settings.operator.${name}.description`)}
          isExternalLink
          onPress={openUrl}
        />
      ))}
    </SettingsSection>
  );
}
