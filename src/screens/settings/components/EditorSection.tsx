import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useModerationQueueLength } from '../../../api/moderationApi';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { SettingsSection } from './SettingsSection';

export function EditorSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useModerationQueueLength();
  return (
    <SettingsSection title={t('settings.sections.editors')}>
      <ListRow
        leading={
          <IconTile
            icon="shield-checkmark-outline"
            tone={count > 0 ? 'action' : 'neutral'}
          />
        }
        title={t('moderation.title')}
        description={
          count > 0
            ? t('settings.queue.waiting', { count })
            : t('settings.queue.clear')
        }
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </SettingsSection>
  );
}
