import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../../api/types';
import type { ConnectionList, Profile } from '../../../api/usersApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Touchable } from '../../../components/common/Touchable';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../../styles/tokens';
import { formatCount } from '../../../utils/formatCount';
import { joinMetadata } from '../../../utils/text';
import { formatBio } from '../formatBio';

export const PROFILE_AVATAR_SIZE = 74;

interface ProfileSummaryProps {
  user: UserSummary & { bio: string; followsViewer?: boolean };
  /** Undefined until the counts have loaded. */
  counts?: Pick<Profile, 'postCount' | 'followerCount' | 'followingCount'>;
}

export function ProfileSummary({ user, counts }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openConnections(list: ConnectionList) {
    navigation.navigate('Connections', { userId: user.id, list });
  }

  return (
    <>
      <View style={styles.top}>
        <Avatar user={user} size={PROFILE_AVATAR_SIZE} />
        <View style={styles.counts}>
          <Count label={t('profile.counts.posts')} value={counts?.postCount} />
          <Count
            label={t('profile.counts.followers')}
            value={counts?.followerCount}
            onPress={() => openConnections('followers')}
          />
          <Count
            label={t('profile.counts.following')}
            value={counts?.followingCount}
            onPress={() => openConnections('following')}
          />
        </View>
      </View>
      <View style={styles.text}>
        <View style={styles.names}>
          <AppText role="heading" variant="heading" style={styles.name}>
            {user.displayName}
          </AppText>
          <AppText variant="metadata" style={styles.name}>
            {joinMetadata(
              `@${user.handle}`,
              user.followsViewer && t('profile.followsYou'),
            )}
          </AppText>
        </View>
        {user.bio !== '' && <AppText>{formatBio(user.bio)}</AppText>}
      </View>
    </>
  );
}

interface CountProps {
  label: string;
  value: number | undefined;
  onPress?: () => void;
}

function Count({ label, value, onPress }: CountProps) {
  const { t } = useTranslation();
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  };
  const frameProps = {
    'aria-label': value === undefined ? label : `${label}, ${value}`,
    style: styles.count,
    children: (
      <>
        <AppText variant="subtitle" {...textProps}>
          {value === undefined
            ? t('profile.counts.unknown')
            : formatCount(value)}
        </AppText>
        <AppText variant="metadata" {...textProps}>
          {label}
        </AppText>
      </>
    ),
  };
  return onPress ? (
    <Touchable {...frameProps} onPress={onPress} />
  ) : (
    <View accessible {...frameProps} />
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  counts: { flex: 1, flexDirection: 'row' },
  count: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 3,
  },
  text: { gap: 2 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  name: { maxWidth: '100%' },
});
