import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../../components/common/Banner';
import { FieldError } from '../../../../components/common/FieldError';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { getZoneLabel } from '../../../../components/event/eventTime';
import { usePlatform } from '../../../../platform/PlatformContext';
import { spacing } from '../../../../styles/tokens';
import { getServerTimeMs } from '../../../../utils/serverClock';
import { getDefaultEnd, moveStart } from '../../eventForm';
import type { EventForm } from '../../hooks/useEventForm';
import { DateTimeRow } from './DateTimeRow';

export function ScheduleFields({ form }: { form: EventForm }) {
  const { t } = useTranslation();
  const { deviceInfo } = usePlatform();
  const { values, errors, changeValues } = form;
  const { startAt, endAt, timeZone } = values;
  const zoneLabel = getZoneLabel(startAt, timeZone, deviceInfo.timeZone);

  function startNow() {
    // Rounding down keeps a fix taken moments ago inside the event.
    const now = moment(getServerTimeMs()).startOf('minute').toDate();
    changeValues(moveStart(values, now));
  }

  return (
    <View style={styles.fields}>
      <SectionHeader
        title={t('events.form.when')}
        action={{ label: t('events.form.startNow'), onPress: startNow }}
      />
      {zoneLabel !== null && (
        <Banner
          tone="event"
          icon="globe-outline"
          title={t('events.form.venueTimeZone', { zone: zoneLabel })}
        />
      )}
      <DateTimeRow
        boundary="start"
        value={startAt}
        timeZone={timeZone}
        onChange={time => changeValues(moveStart(values, time))}
      />
      {endAt && (
        <DateTimeRow
          boundary="end"
          value={endAt}
          timeZone={timeZone}
          onChange={time => changeValues({ endAt: time })}
        />
      )}
      {errors.endAt !== undefined && <FieldError message={errors.endAt} />}
      <SwitchRow
        title={t('events.form.hasEnd')}
        description={t('events.form.hasEndHint')}
        value={endAt !== null}
        onChange={hasEnd =>
          changeValues({ endAt: hasEnd ? getDefaultEnd(startAt) : null })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
