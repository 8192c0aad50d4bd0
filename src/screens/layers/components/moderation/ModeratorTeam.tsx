import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayerModerators } from '../../../../api/layerModeratorsApi';
import { layerKeys, type Layer } from '../../../../api/layersApi';
import { FormScrollView } from '../../../../components/common/FormScrollView';
import { ListRow } from '../../../../components/common/ListRow';
import { QueryState } from '../../../../components/common/QueryState';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { RowsSkeleton } from '../../../../components/common/Skeleton';
import { useActiveRefresh } from '../../../../navigation/useActiveRefresh';
import { spacing } from '../../../../styles/tokens';
import { useLayerActions } from '../../hooks/useLayerActions';
import { InviteField } from './InviteField';
import { ModeratorRow } from './ModeratorRow';

export function ModeratorTeam({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const moderatorsQuery = useLayerModerators(layer.id);
  const actions = useLayerActions(layer);
  // No notification tells the owner that an invitation was answered.
  useActiveRefresh(layerKeys.moderators(layer.id));

  return (
    <FormScrollView contentContainerStyle={styles.content}>
      {layer.viewerRole === 'owner' && <InviteField layerId={layer.id} />}
      <View>
        <SectionHeader title={t('layers.team.title')} />
        <QueryState
          query={moderatorsQuery}
          skeleton={<RowsSkeleton rowCount={2} />}
        >
          {moderators =>
            moderators.map(moderator => (
              <ModeratorRow
                key={moderator.user.id}
                layer={layer}
                moderator={moderator}
              />
            ))
          }
        </QueryState>
      </View>
      <View>
        <SectionHeader title={t('layers.team.layerSection')} />
        {actions.map(({ label, ...action }) => (
          <ListRow
            key={label}
            {...action}
            title={label}
            hasChevron={!action.isDestructive}
          />
        ))}
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
});
