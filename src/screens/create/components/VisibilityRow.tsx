import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findPrivacyZone, usePrivacyZones } from '../../../api/privacyZonesApi';
import type { Visibility } from '../../../api/types';
import { Banner } from '../../../components/common/Banner';
import { ListRow } from '../../../components/common/ListRow';
import { visibilityIcons } from '../../../components/common/VisibilityOptions';
import { VisibilitySheet } from '../../../components/common/VisibilitySheet';
import { confirmZoneVisibility } from '../../../components/post/confirmZoneVisibility';
import { useVisibilityDescriptions } from '../../../components/post/useVisibilityDescriptions';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import { spacing } from '../../../styles/tokens';
import { useDraftPosition } from '../hooks/useDraftPosition';
import type { FieldProps } from './FieldProps';

export function VisibilityRow({ draftId, isLocked }: FieldProps) {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const descriptions = useVisibilityDescriptions();
  const [isChoosing, setIsChoosing] = useState(false);
  const visibility = useDraftValue(draftId, draft => draft.visibility);
  const { data: zones = [] } = usePrivacyZones();
  const position = useDraftPosition(draftId);
  const zone = position ? findPrivacyZone(zones, position) : undefined;
  const isInZone = zone !== undefined;
  const isPrivate = visibility === 'private';

  // A locked draft is checked against its verified fix instead, with a question.
  useEffect(() => {
    if (
      isInZone &&
      !isLocked &&
      !store.getDraft(draftId).hasAcceptedZoneWarning
    ) {
      void store.updateDraft(draftId, { visibility: 'private' });
    }
  }, [draftId, isInZone, isLocked, store]);

  async function changeVisibility(nextVisibility: Visibility) {
    if (await confirmZoneVisibility(zone, nextVisibility)) {
      void store.updateDraft(draftId, {
        visibility: nextVisibility,
        hasAcceptedZoneWarning: isInZone && nextVisibility !== 'private',
      });
      void store.rememberVisibility(nextVisibility);
    }
  }

  return (
    <>
      <ListRow
        icon={visibilityIcons[visibility]}
        title={t(`common.visibility.${visibility}`)}
        description={descriptions[visibility]}
        isDisabled={isLocked}
        onPress={() => setIsChoosing(true)}
      />
      {zone && (
        <Banner
          tone={isPrivate ? 'neutral' : 'warning'}
          icon={isPrivate ? 'shield' : 'warning'}
          title={t('create.zone.title', { name: zone.name })}
          message={t(isPrivate ? 'create.zone.private' : 'create.zone.shared')}
          style={styles.banner}
        />
      )}
      <VisibilitySheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        value={visibility}
        descriptions={descriptions}
        onChange={nextVisibility => void changeVisibility(nextVisibility)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.xs },
});
