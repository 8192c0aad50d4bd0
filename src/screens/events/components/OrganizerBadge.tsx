import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/common/Badge';

export function OrganizerBadge() {
  const { t } = useTranslation();
  return (
    <Badge tone="event" label={t('events.organizer')} style={styles.badge} />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
