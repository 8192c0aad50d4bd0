import { useMemo, useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';

interface RemoteImageProps {
  uri: string | null;
  /** A base64 ThumbHash, drawn until the image has loaded. */
  thumbhash?: string | null;
  /** Omit it for a decorative image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

// Hermes has it, but React Native's types do not declare it.
declare function atob(base64: string): string;

function decodeThumbhash(thumbhash: string): string {
  return thumbHashToDataURL(
    Uint8Array.from(atob(thumbhash), character => character.charCodeAt(0)),
  );
}

export function RemoteImage({
  uri,
  thumbhash,
  label,
  resizeMode = 'cover',
  style,
}: RemoteImageProps) {
  const styles = useStyles();
  // Holding the URI instead of a flag keeps the state right when a list recycles the view.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const placeholderUri = useMemo(
    () => (thumbhash ? decodeThumbhash(thumbhash) : null),
    [thumbhash],
  );
  const isAvailable = uri !== null && uri !== failedUri;

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[
        styles.frame,
        resizeMode === 'cover' && styles.filledFrame,
        style,
      ]}
    >
      {placeholderUri !== null && (
        <Image
          aria-hidden
          source={{ uri: placeholderUri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isAvailable && (
        <Image
          key={uri}
          aria-hidden
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isAvailable && placeholderUri === null && (
        <Icon name="image-outline" color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filledFrame: { backgroundColor: colors.surface },
}));
