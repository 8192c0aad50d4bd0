import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Icon } from '../../../components/common/Icon';
import { Spinner } from '../../../components/common/Spinner';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { useAvatarActions } from '../hooks/useAvatarActions';

const AVATAR_SIZE = 104;
const BADGE_SIZE = 38;

/** A new photo is saved at once, apart from the form's fields. */
export function AvatarEditor() {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentUser = useCurrentUser();
  const { actions, isSaving } = useAvatarActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const label = t(
    currentUser.avatarUrl ? 'profile.avatar.change' : 'profile.avatar.add',
  );

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}
      >
        <View>
          <Avatar user={currentUser} size={AVATAR_SIZE} />
          <View style={styles.badge}>
            {isSaving ? (
              <Spinner color="onInverse" />
            ) : (
              <Icon name="camera" size={16} color="onInverse" />
            )}
          </View>
        </View>
        <AppText variant="label" color="actionText">
          {label}
        </AppText>
      </Touchable>
      <ActionMenu
        title={t('profile.avatar.title')}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={actions}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.inverse,
  },
}));
