import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowToggle, type FollowTarget } from '../../api/usersApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { Button } from '../common/Button';
import { confirmAction } from '../common/confirmAction';

const stateIcons = {
  none: undefined,
  pending: 'time-outline',
  active: 'checkmark',
} as const;

interface FollowButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'size' | 'style'
> {
  person: FollowTarget;
  /** Fills the button until the user follows, where following is the screen's main action. */
  isPrimary?: boolean;
}

/** Renders nothing for the signed-in user. */
export function FollowButton({
  person,
  isPrimary = false,
  size = 'small',
  style,
}: FollowButtonProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const toggleFollow = useFollowToggle(person);
  const { followState, handle } = person;
  const labelKey =
    followState === 'none' && person.followsViewer ? 'back' : followState;
  const label = t(`profile.follow.${labelKey}`);

  async function confirmToggle() {
    // Following again would need a new approval.
    const needsConfirmation =
      followState === 'active' && person.approvesFollowers;
    if (
      !needsConfirmation ||
      (await confirmAction({
        title: t('profile.unfollow.title', { handle }),
        message: t('profile.unfollow.message'),
        confirmLabel: t('profile.unfollow.confirm'),
        isDestructive: true,
      }))
    ) {
      toggleFollow();
    }
  }

  if (person.id === currentUser.id) {
    return null;
  }
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} @${handle}`}
      icon={stateIcons[followState]}
      variant={isPrimary && followState === 'none' ? 'filled' : 'soft'}
      size={size}
      style={style}
      onPress={() => void confirmToggle()}
    />
  );
}
