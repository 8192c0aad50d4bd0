import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../../api/usersApi';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { Card } from '../../../components/common/Card';
import { FollowButton } from '../../../components/people/FollowButton';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../styles/tokens';
import { useShareProfile } from '../hooks/useShareProfile';
import { RequestButtons } from './RequestButtons';

export function VisitorActions({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const shareProfile = useShareProfile(profile);
  const isLargeText = useIsLargeText();
  const { handle, hasRequestedToFollowViewer } = profile;
  return (
    <>
      <ButtonPair>
        <FollowButton
          person={profile}
          size="medium"
          isPrimary={!hasRequestedToFollowViewer}
        />
        <Button
          variant="soft"
          size="medium"
          icon="share-outline"
          label={t('common.share')}
          onPress={shareProfile}
        />
      </ButtonPair>
      {hasRequestedToFollowViewer && (
        <Card variant="outline" style={styles.request}>
          <AppText
            variant="label"
            style={[styles.prompt, isLargeText && styles.fullWidth]}
          >
            {t('profile.requests.prompt', { handle })}
          </AppText>
          <RequestButtons user={profile} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  request: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  prompt: { flex: 1 },
  fullWidth: { minWidth: '100%' },
});
