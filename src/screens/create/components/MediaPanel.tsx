import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '../../../components/common/Banner';
import { PermissionDeniedState } from '../../../components/common/PermissionDeniedState';
import { useDraftValue } from '../../../drafts/useDrafts';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import { createThemedStyles } from '../../../styles/theme';
import type { CaptureControls } from '../hooks/useCapture';
import { CapturePrompt } from './CapturePrompt';
import type { FieldProps } from './FieldProps';
import { MediaPreview } from './MediaPreview';
import { RecordingMeter } from './RecordingMeter';

const MAX_FRAME_HEIGHT = 232;
/** Keeps the caption in view on a short phone. */
const FRAME_HEIGHT_RATIO = 0.3;

interface MediaPanelProps extends FieldProps {
  capture: CaptureControls;
  onCapture: () => void;
}

export function MediaPanel(props: MediaPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const settingsAction = useOpenSettingsAction();
  const minHeight = Math.min(
    MAX_FRAME_HEIGHT,
    useWindowDimensions().height * FRAME_HEIGHT_RATIO,
  );
  const hasMedia = useDraftValue(props.draftId, draft => draft.media !== null);
  const { deniedPermission } = props.capture;

  return (
    <>
      <View style={[styles.frame, { minHeight }]}>
        <MediaContent {...props} />
      </View>
      {hasMedia && deniedPermission && (
        <Banner
          tone="warning"
          title={t(`common.permission.${deniedPermission}.title`)}
          action={settingsAction}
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
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  denied: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
