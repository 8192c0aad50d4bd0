import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/common/IconButton';

export function ModerationButton({
  handle,
  onPress,
}: {
  handle: string;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="soft"
      icon="ellipsis-horizontal"
      label={t('events.moderation.actionsFor', { handle })}
      onPress={onPress}
    />
  );
}
