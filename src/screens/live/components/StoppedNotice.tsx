import type { ComponentProps } from 'react';

import { EmptyState } from '../../../components/common/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** Says that the stream has stopped, and announces it, because no action of the user's caused it. */
export function StoppedNotice(props: ComponentProps<typeof EmptyState>) {
  useAnnouncement(props.title);
  return <EmptyState tone="neutral" {...props} />;
}
