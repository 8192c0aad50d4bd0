import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { PostKind } from '../../../api/types';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { VoicePlayer } from '../../../components/media/VoicePlayer';
import { postKindIcons } from '../../../components/post/postKindIcons';
import type { DraftMedia } from '../../../drafts/draftSchema';
import { useMediaUri } from '../../../drafts/useMediaUri';
import { spacing } from '../../../styles/tokens';

interface MediaPreviewProps {
  draftId: string;
  kind: PostKind;
  media: DraftMedia;
  /** Unmounts the player, whose audio session would conflict with the recorder's on iOS. */
  isCapturing: boolean;
  onRetake: (() => void) | null;
}

export function MediaPreview({
  draftId,
  kind,
  media,
  isCapturing,
  onRetake,
}: MediaPreviewProps) {
  const { t } = useTranslation();
  const uri = useMediaUri(draftId, media);
  const playerUri = isCapturing ? null : uri;
  const isVoice = kind === 'voice';

  return (
    <>
      {uri && kind === 'photo' && <PhotoPreview uri={uri} />}
      {playerUri && kind === 'video' && (
        <VideoPlayer
          uri={playerUri}
          durationSec={media.durationSec}
          resizeMode="cover"
          style={styles.video}
        />
      )}
      {playerUri && isVoice && (
        <VoicePlayer
          uri={playerUri}
          durationSec={media.durationSec}
          waveform={media.waveform}
          style={styles.voice}
        />
      )}
      {onRetake && (
        <Button
          variant="translucent"
          size="small"
          icon={postKindIcons[kind]}
          label={t(`create.capture.${isVoice ? 'recordAgain' : 'retake'}`)}
          isLoading={isCapturing}
          onPress={onRetake}
          style={[styles.retake, kind === 'photo' ? styles.bottom : styles.top]}
        />
      )}
    </>
  );
}

function PhotoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <EmptyState
      isCompact
      icon="image-outline"
      tone="danger"
      title={t('create.capture.previewFailed')}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Image
      accessible
      role="img"
      aria-label={t('create.capture.photoPreview')}
      source={{ uri }}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  // Tall enough that a playback error clears the Retake button.
  video: { flexGrow: 1, minHeight: 210 },
  voice: { flexGrow: 1, paddingTop: 60, paddingBottom: spacing.lg },
  retake: { position: 'absolute', right: spacing.md },
  top: { top: spacing.md },
  bottom: { bottom: spacing.md },
});
