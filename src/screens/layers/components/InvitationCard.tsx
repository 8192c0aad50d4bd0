import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  acceptInvitation,
  removeModerator,
  useModeratorMutation,
} from '../../../api/layerModeratorsApi';
import type { LayerSummary } from '../../../api/layersApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { LayerThumbnail } from '../../../components/layer/LayerThumbnail';
import { spacing } from '../../../styles/tokens';

const answers = ['decline', 'accept'] as const;
type Answer = (typeof answers)[number];

interface InvitationCardProps {
  layer: LayerSummary;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function InvitationCard({ layer, onPress, style }: InvitationCardProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { id, name } = layer;
  const mutation = useModeratorMutation((answer: Answer) =>
    answer === 'accept' ? acceptInvitation(id) : removeModerator(id, userId),
  );
  // The card stays until the refetch that follows an answer removes it.
  const sentAnswer = mutation.isError ? undefined : mutation.variables;

  function sendAnswer(answer: Answer) {
    mutation.mutate(answer, {
      onSuccess: () =>
        showToast(t(`layers.invitation.${answer}.done`, { name })),
      onError: showErrorToast,
    });
  }

  return (
    <Card variant="outline" style={[styles.card, style]}>
      <ListRow
        leading={<LayerThumbnail layer={layer} />}
        title={name}
        description={t('layers.invitation.from', {
          handle: layer.owner.handle,
        })}
        onPress={onPress}
      />
      <View style={styles.actions}>
        {answers.map(answer => (
          <Button
            key={answer}
            size="small"
            variant={answer === 'accept' ? 'filled' : 'soft'}
            label={t(`layers.invitation.${answer}.action`)}
            accessibilityLabel={t(`layers.invitation.${answer}.label`, {
              name,
            })}
            isLoading={sentAnswer === answer}
            isDisabled={sentAnswer !== undefined}
            onPress={() => sendAnswer(answer)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
