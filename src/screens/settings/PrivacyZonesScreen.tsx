import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePrivacyZones, type PrivacyZone } from '../../api/privacyZonesApi';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { CardsSkeleton } from '../../components/common/Skeleton';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { LIMITS } from '../../config/limits';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { formatDistance } from '../../utils/formatDistance';
import { ZONES_MAP_HEIGHT, ZonesMap } from './components/ZonesMap';

export function PrivacyZonesScreen({
  navigation,
}: RootScreenProps<'PrivacyZones'>) {
  const { t } = useTranslation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const query = usePrivacyZones();
  const zoneCount = query.data?.length ?? 0;
  const isFull = zoneCount >= LIMITS.maxPrivacyZoneCount;
  const addAction = {
    label: t('settings.zones.add'),
    icon: 'add',
    onPress: () => navigation.navigate('EditPrivacyZone'),
  } as const;

  function renderZones(zones: PrivacyZone[]) {
    if (zones.length === 0) {
      return (
        <EmptyState
          icon="home-outline"
          title={t('settings.zones.emptyTitle')}
          message={t('settings.zones.intro')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <ZonesMap zones={zones} />
        <View>
          {zones.map(({ id, name, radiusM }) => (
            <ListRow
              key={id}
              icon="lock-closed-outline"
              title={name}
              description={t('settings.zones.radiusOf', {
                distance: formatDistance(radiusM, usesMetricSystem),
              })}
              onPress={() =>
                navigation.navigate('EditPrivacyZone', { zoneId: id })
              }
            />
          ))}
        </View>
        <AppText color="textMuted">{t('settings.zones.intro')}</AppText>
      </>
    );
  }

  return (
    <FormScreen
      header={<Header title={t('settings.zones.title')} />}
      footer={
        zoneCount > 0 && (
          <>
            {isFull && (
              <AppText variant="metadata" align="center">
                {t('errors.privacy_zone_limit_reached')}
              </AppText>
            )}
            <Button {...addAction} isDisabled={isFull} />
          </>
        )
      }
    >
      <QueryState
        query={query}
        skeleton={
          <CardsSkeleton cardCount={1} coverHeight={ZONES_MAP_HEIGHT} />
        }
      >
        {renderZones}
      </QueryState>
    </FormScreen>
  );
}
