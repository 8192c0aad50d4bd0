import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { showErrorToast } from '../../components/common/toast';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { usePlatform } from '../../platform/PlatformContext';
import { SettingsSection } from './components/SettingsSection';

const CREDITS = [
  { key: 'geoNames', icon: 'search-outline', url: 'https://www.geonames.org' },
  {
    key: 'naturalEarth',
    icon: 'earth-outline',
    url: 'https://www.naturalearthdata.com',
  },
  {
    key: 'timeZones',
    icon: 'time-outline',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    key: 'typeface',
    icon: 'text-outline',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
  { key: 'icons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
] as const satisfies readonly { key: string; icon: IconName; url: string }[];

export function CreditsScreen() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (
    <FormScreen header={<Header title={t('settings.credits.title')} />}>
      <AppText color="textMuted">{t('settings.credits.intro')}</AppText>
      <SettingsSection>
        {CREDITS.map(({ key, icon, url }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.credits.${key}.title`)}
            description={t(`settings.credits.${key}.description`)}
            isExternalLink
            onPress={() => void links.openUrl(url).catch(showErrorToast)}
          />
        ))}
      </SettingsSection>
    </FormScreen>
  );
}
