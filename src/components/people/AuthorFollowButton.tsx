import { useProfile } from '../../api/usersApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { FollowButton } from './FollowButton';

/** A `FollowButton` for a user summary, which has no follow state. It appears once that has loaded. */
export function AuthorFollowButton({ userId }: { userId: string }) {
  const isCurrentUser = useCurrentUser().id === userId;
  const { data: profile } = useProfile(userId, !isCurrentUser);
  return profile?.access === 'open' && <FollowButton person={profile} />;
}
