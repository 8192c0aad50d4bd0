import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeletionSummary } from '../../../api/accountApi';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useDraftCount } from '../../../drafts/useDrafts';

const COUNT_ROWS = [
  ['postCount', 'images-outline'],
  ['draftCount', 'cloud-upload-outline'],
  ['messageCount', 'chatbubbles-outline'],
  ['followerCount', 'people-outline'],
  ['followingCount', 'person-add-outline'],
  ['savedSpotCount', 'bookmark-outline'],
  ['deletedLayerCount', 'layers-outline'],
  ['transferredLayerCount', 'swap-horizontal-outline'],
  ['openEventCount', 'calendar-outline'],
] as const satisfies readonly [string, IconName][];

/** Lists what the account has, on the server and on this phone. */
export function DeletionList({ summary }: { summary: DeletionSummary }) {
  const { t } = useTranslation();
  const counts = { ...summary, draftCount: useDraftCount() };
  return (
    <View>
      <ListRow
        icon="person-outline"
        title={t('settings.deletion.profile')}
        description={t('settings.deletion.profileDetail')}
      />
      {COUNT_ROWS.filter(([name]) => counts[name] > 0).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`settings.deletion.${name}`, { count: counts[name] })}
          description={t(`settings.deletion.${name}Detail`)}
        />
      ))}
    </View>
  );
}
