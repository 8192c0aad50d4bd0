import { useNavigation } from '@react-navigation/native';

import { joinMetadata } from '../../utils/text';
import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface UserRowProps extends Pick<
  ListRowProps,
  'onPress' | 'trailing' | 'numberOfLines' | 'style'
> {
  user: { handle: string; displayName: string; avatarUrl: string | null };
  /** Follows the handle, such as a role or a time. */
  detail?: string;
}

/** Opens the user's profile unless `onPress` is given. */
export function UserRow({ user, detail, onPress, ...rowProps }: UserRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName || user.handle}
      description={joinMetadata(`@${user.handle}`, detail)}
      numberOfLines={1}
      hasChevron={false}
      onPress={
        onPress ??
        (() => navigation.navigate('UserProfile', { handle: user.handle }))
      }
      {...rowProps}
    />
  );
}
