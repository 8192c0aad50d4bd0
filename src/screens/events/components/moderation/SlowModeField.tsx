import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  updateEvent,
  useEventMutation,
  type EventDetails,
} from '../../../../api/eventsApi';
import { formatSlowModeInterval } from '../../../../chat/formatSlowModeInterval';
import { AppText } from '../../../../components/common/AppText';
import { Chip } from '../../../../components/common/Chip';
import { showErrorToast } from '../../../../components/common/toast';
import { spacing } from '../../../../styles/tokens';

const INTERVALS_SEC = [0, 10, 30, 60, 300];

export function SlowModeField({ event }: { event: EventDetails }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useEventMutation(
    (slowModeSec: number) => updateEvent(event.id, { slowModeSec }),
  );

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('events.moderation.slowMode')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('events.moderation.slowMode')}
        style={styles.chips}
      >
        {INTERVALS_SEC.map(intervalSec => (
          <Chip
            key={intervalSec}
            role="radio"
            label={
              intervalSec === 0
                ? t('events.moderation.slowModeOff')
                : formatSlowModeInterval(intervalSec)
            }
            isSelected={
              intervalSec === (isPending ? variables : event.slowModeSec)
            }
            onPress={() => mutate(intervalSec, { onError: showErrorToast })}
          />
        ))}
      </View>
      <AppText variant="metadata">
        {t('events.moderation.slowModeHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
