import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '../../../api/types';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { IconButton } from '../../../components/common/IconButton';
import { ReportSheet } from '../../../components/moderation/ReportSheet';
import { useBlockActions } from '../../../components/people/useBlockActions';
import { getPostKindText } from '../../../components/post/postText';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { useShareStream } from '../hooks/useShareStream';

export function StreamMenu({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const shareStream = useShareStream(post.id);
  const { buildBlockAction } = useBlockActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const { id: postId, author, eventId } = post;
  const isOthersStream = useCurrentUser().id !== author.id;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        variant="translucent"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        title={getPostKindText(post)}
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            label: t('common.share'),
            icon: 'share-outline',
            onPress: shareStream,
          },
          {
            label: t('live.viewPost'),
            icon: 'document-text-outline',
            onPress: () => navigation.navigate('Post', { postId }),
          },
          eventId !== null && {
            label: t('live.viewEvent'),
            icon: 'calendar-outline',
            onPress: () => navigation.navigate('Event', { eventId }),
          },
          isOthersStream && {
            label: t('common.report'),
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          isOthersStream && buildBlockAction(author, closeScreen),
        ]}
      />
      <ReportSheet
        targetType="post"
        targetId={postId}
        isVisible={openSheet === 'report'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
