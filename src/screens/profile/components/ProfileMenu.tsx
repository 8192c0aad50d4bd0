import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../api/usersApi';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { IconButton } from '../../../components/common/IconButton';
import { ReportSheet } from '../../../components/moderation/ReportSheet';
import { useBlockActions } from '../../../components/people/useBlockActions';
import { useRemoveFollowerAction } from '../hooks/useRemoveFollowerAction';

export function ProfileMenu({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { buildBlockAction, buildUnblockAction } = useBlockActions();
  const buildRemoveFollowerAction = useRemoveFollowerAction();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReportVisible, setIsReportVisible] = useState(false);
  const { id, handle } = profile;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        title={`@${handle}`}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          profile.followsViewer && buildRemoveFollowerAction(profile),
          {
            icon: 'flag-outline',
            label: t('profile.report', { handle }),
            onPress: () => setIsReportVisible(true),
          },
          profile.access === 'blocked'
            ? buildUnblockAction(profile)
            : buildBlockAction(profile),
        ]}
      />
      <ReportSheet
        targetType="user"
        targetId={id}
        isVisible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
      />
    </>
  );
}
