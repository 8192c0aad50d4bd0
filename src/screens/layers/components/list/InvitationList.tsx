import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useLayerInvitations } from '../../../../api/layerModeratorsApi';
import { spacing } from '../../../../styles/tokens';
import { InvitationCard } from '../InvitationCard';

/** Further invitations move up as these are answered, so that they never bury the list. */
const MAX_VISIBLE_COUNT = 2;

export function InvitationList() {
  const navigation = useNavigation();
  const { data: layers = [] } = useLayerInvitations();
  return layers
    .slice(0, MAX_VISIBLE_COUNT)
    .map(layer => (
      <InvitationCard
        key={layer.id}
        layer={layer}
        onPress={() => navigation.navigate('Layer', { layerId: layer.id })}
        style={styles.card}
      />
    ));
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.lg } });
