import type { UserSummary } from '../../../api/types';
import { useShareLink } from '../../../navigation/useShareLink';

export function useShareProfile({ displayName, handle }: UserSummary) {
  const shareLink = useShareLink();
  return () => shareLink({ title: displayName, path: `u/${handle}` });
}
