import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetails } from '../../../../api/eventsApi';
import { ActionMenu } from '../../../../components/common/ActionMenu';
import type { SheetControlProps } from '../../../../components/common/Sheet';
import { ReportSheet } from '../../../../components/moderation/ReportSheet';
import { useOrganizerActions } from '../../hooks/useOrganizerActions';

interface EventMenuProps extends SheetControlProps {
  event: EventDetails;
  onLeave: () => void;
}

export function EventMenu({ event, onLeave, ...sheetProps }: EventMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organizerActions = useOrganizerActions(event);
  const [isReportVisible, setIsReportVisible] = useState(false);
  const { id: eventId, isOrganizer } = event;

  return (
    <>
      <ActionMenu
        {...sheetProps}
        title={event.title}
        actions={[
          isOrganizer && {
            label: t('events.detail.edit'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('EditEvent', { eventId }),
          },
          ...organizerActions,
          !isOrganizer &&
            event.attendanceState === 'joined' && {
              label: t('events.detail.leave'),
              icon: 'exit-outline',
              onPress: onLeave,
            },
          !isOrganizer && {
            label: t('events.detail.report'),
            icon: 'flag-outline',
            onPress: () => setIsReportVisible(true),
          },
        ]}
      />
      <ReportSheet
        targetType="event"
        targetId={eventId}
        isVisible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
      />
    </>
  );
}
