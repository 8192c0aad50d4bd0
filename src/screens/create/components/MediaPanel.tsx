import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/common/Banner';
import { PermissionDeniedState } from '../../../components/common/PermissionDeniedState';
import { showErrorToast } from '../../../components/common/toast';
import { useDraftValue } from '../../../drafts/useDrafts';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles } from '../../../styles/theme';
import type { CaptureControls } from '../hooks/useCapture';
import { CapturePrompt } from './CapturePrompt';
import type { FieldProps } from './FieldProps';
import { MediaPreview } from './MediaPreview';
import { RecordingMeter } from './RecordingMeter';

interface MediaPanelProps extends FieldProps {
  capture: CaptureControls;
  onCapture: () => void;
}

export function MediaPanel(props: MediaPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = usePlatform();
  const hasMedia = useDraftValue(props.draftId, draft => draft.media !== null);
  const { deniedPermission } = props.capture;

  return (
    <>
      <View style={styles.frame}>
        <MediaContent {...props} />
      </View>
      {hasMedia && deniedPermission && (
        <Banner
          tone="warning"
          title={t(`common.permission.${deniedPermission}.title`)}
          action={{
            label: t('common.openSettings'),
            onPress: () =>
              void permissions.openSettings().catch(showErrorToast),
          }}
        />
      )}
    </>
  );
}

function MediaContent({
  draftId,
  isLocked,
  capture,
  onCapture,
}: MediaPanelProps) {
  const styles = useStyles();
  const media = useDraftValue(draftId, draft => draft.media);
  const { kind, deniedPermission, isCapturing } = capture;

  if (capture.isRecording) {
    return <RecordingMeter recorder={capture.recorder} />;
  }
  if (media) {
    return (
      <MediaPreview
        key={media.fileName}
        draftId={draftId}
        kind={kind}
        media={media}
        isCapturing={isCapturing}
        onRetake={isLocked ? null : onCapture}
      />
    );
  }
  if (deniedPermission) {
    return (
      <View style={styles.denied}>
        <PermissionDeniedState permission={deniedPermission} isCompact />
      </View>
    );
  }
  return <CapturePrompt kind={kind} isBusy={isCapturing} onPress={onCapture} />;
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  frame: {
    minHeight: 232,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  denied: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
