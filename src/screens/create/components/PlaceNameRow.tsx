import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReversePlaceName } from '../../../api/placesApi';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import { LIMITS } from '../../../config/limits';
import { getPlaceName } from '../../../drafts/draft';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import { useDraftPosition } from '../hooks/useDraftPosition';
import type { FieldProps } from './FieldProps';

export function PlaceNameRow({ draftId, isLocked }: FieldProps) {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const [isEditing, setIsEditing] = useState(false);
  const lookedUpName = useReversePlaceName(useDraftPosition(draftId));
  const typedName = useDraftValue(draftId, draft => draft.placeName);
  const suggestion = useDraftValue(draftId, draft => draft.suggestedPlaceName);
  const name = useDraftValue(draftId, getPlaceName);
  const closeSheet = () => setIsEditing(false);
  const setTypedName = (placeName: string | null) =>
    void store.updateDraft(draftId, { placeName });

  // The post takes whatever has arrived by the time it is sent, and never waits for the lookup.
  useEffect(() => {
    if (lookedUpName && lookedUpName !== suggestion && !isEditing) {
      void store.updateDraft(draftId, { suggestedPlaceName: lookedUpName });
    }
  }, [draftId, isEditing, lookedUpName, store, suggestion]);

  return (
    <>
      <ListRow
        icon="location-outline"
        title={name ?? t('create.placeName.add')}
        description={t(name ? 'create.placeName.label' : 'create.optional')}
        numberOfLines={1}
        isDisabled={isLocked}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        title={t('create.placeName.label')}
        isVisible={isEditing}
        onClose={closeSheet}
        footer={
          <>
            {suggestion !== null && suggestion !== name && (
              <Button
                variant="soft"
                label={t('create.placeName.useSuggestion', {
                  name: suggestion,
                })}
                onPress={() => setTypedName(null)}
              />
            )}
            <Button label={t('common.done')} onPress={closeSheet} />
          </>
        }
      >
        <TextField
          autoFocus
          isLabelHidden
          autoCapitalize="words"
          returnKeyType="done"
          icon="location-outline"
          label={t('create.placeName.label')}
          hint={t('create.placeName.hint')}
          maxGraphemes={LIMITS.maxPlaceNameLength}
          value={typedName ?? suggestion ?? ''}
          onChangeText={setTypedName}
          onSubmitEditing={closeSheet}
        />
      </Sheet>
    </>
  );
}
