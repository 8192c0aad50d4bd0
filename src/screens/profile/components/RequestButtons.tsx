import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../../api/types';
import { useAnswerFollowRequest } from '../../../api/usersApi';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { sizes, spacing } from '../../../styles/tokens';

/** Accepts or declines the user's request to follow. */
export function RequestButtons({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const answer = useAnswerFollowRequest();
  const { id: userId, handle } = user;

  function answerRequest(isAccepted: boolean) {
    const result = isAccepted ? 'accepted' : 'declined';
    answer
      .mutateAsync({ userId, isAccepted })
      .then(() => showToast(t(`profile.requests.${result}`, { handle })))
      .catch(showErrorToast);
  }

  return (
    <View style={styles.buttons}>
      <Button
        size="small"
        label={t('profile.requests.accept')}
        accessibilityLabel={t('profile.requests.acceptUser', { handle })}
        isDisabled={answer.isPending}
        onPress={() => answerRequest(true)}
      />
      <IconButton
        variant="soft"
        size={sizes.chip}
        icon="close"
        label={t('profile.requests.declineUser', { handle })}
        isDisabled={answer.isPending}
        onPress={() => answerRequest(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
