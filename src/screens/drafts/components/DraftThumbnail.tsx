import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { postKindIcons } from '../../../components/post/postKindIcons';
import { VoiceArtwork } from '../../../components/post/VoiceArtwork';
import type { Draft } from '../../../drafts/draftSchema';
import { useMediaUri } from '../../../drafts/useMediaUri';
import { createThemedStyles } from '../../../styles/theme';

/** A video has no poster before it is uploaded, so it shows its icon. */
export function DraftThumbnail({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const { id, kind, media } = draft;
  const photoUri = useMediaUri(id, kind === 'photo' ? media : null);
  const hasVideo = kind === 'video' && media !== null;

  return (
    <View aria-hidden style={[styles.frame, hasVideo && styles.videoFrame]}>
      {kind === 'voice' && media ? (
        <VoiceArtwork waveform={media.waveform} />
      ) : (
        <Icon
          name={postKindIcons[kind]}
          size={26}
          color={hasVideo ? 'onFill' : 'textMuted'}
        />
      )}
      {photoUri !== null && (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  videoFrame: { backgroundColor: colors.countBadge },
}));
