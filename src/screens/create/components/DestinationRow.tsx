import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import type { DestinationType } from '../../../drafts/draft';
import type { Destination } from '../../../drafts/draftSchema';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import { joinMetadata } from '../../../utils/text';
import { DestinationList } from './DestinationList';
import { EventNameLoader } from './destinationNameLoaders';
import type { FieldProps } from './FieldProps';

/** The Layer and the event that the post goes to. */
export function DestinationRow({ draftId, isLocked }: FieldProps) {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const layer = useDraftValue(draftId, draft => draft.layer);
  const event = useDraftValue(draftId, draft => draft.event);
  const names = joinMetadata(
    event && (event.name ?? t('create.destination.selectedEvent')),
    layer && (layer.name ?? t('create.destination.selectedLayer')),
  );
  const types = joinMetadata(
    event && t('create.destination.event'),
    layer && t('create.destination.layer'),
  );

  function choose(type: DestinationType, destination: Destination | null) {
    void store.setDestination(draftId, type, destination);
    setIsChoosing(false);
  }

  function renderClearButton(type: DestinationType) {
    return (
      <Button
        variant="soft"
        label={t(`create.destination.clear.${type}`)}
        onPress={() => choose(type, null)}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={event ? 'calendar-outline' : 'layers-outline'}
        title={names || t('create.destination.title')}
        description={types || t('create.optional')}
        numberOfLines={2}
        isDisabled={isLocked}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        hasList
        title={t('create.destination.title')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        footer={
          (event ?? layer) && (
            <>
              {event && renderClearButton('event')}
              {layer && renderClearButton('layer')}
            </>
          )
        }
      >
        <DestinationList draftId={draftId} onChoose={choose} />
      </Sheet>
      {event?.name === null && (
        <EventNameLoader draftId={draftId} id={event.id} />
      )}
    </>
  );
}
