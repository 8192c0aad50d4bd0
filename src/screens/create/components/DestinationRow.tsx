import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import type { DestinationType } from '../../../drafts/draft';
import type { Destination } from '../../../drafts/draftSchema';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import { joinMetadata } from '../../../utils/text';
import { DestinationList } from './DestinationList';
import { EventNameLoader, LayerNameLoader } from './destinationNameLoaders';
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

  const closeSheet = () => setIsChoosing(false);
  const chooseDestination = (
    type: DestinationType,
    destination: Destination | null,
  ) => void store.setDestination(draftId, type, destination);

  function clearDestinations() {
    chooseDestination('layer', null);
    chooseDestination('event', null);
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
        onClose={closeSheet}
        footer={
          <ButtonPair>
            {names !== '' && (
              <Button
                variant="soft"
                label={t('common.clear')}
                onPress={clearDestinations}
              />
            )}
            <Button label={t('common.done')} onPress={closeSheet} />
          </ButtonPair>
        }
      >
        <DestinationList draftId={draftId} onChoose={chooseDestination} />
      </Sheet>
      {event?.name === null && (
        <EventNameLoader draftId={draftId} id={event.id} />
      )}
      {layer?.name === null && (
        <LayerNameLoader draftId={draftId} id={layer.id} />
      )}
    </>
  );
}
