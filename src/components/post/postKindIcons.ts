import type { PostKind } from '../../api/types';
import type { IconName } from '../common/Icon';

export const postKindIcons: Record<PostKind, IconName> = {
  photo: 'camera',
  voice: 'mic',
  video: 'videocam',
  live: 'radio',
};
