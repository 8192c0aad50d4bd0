import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stream } from '../../../api/liveApi';
import { Badge } from '../../../components/common/Badge';
import { COMPACT_MAX_FONT_SCALE } from '../../../styles/tokens';
import { formatCount } from '../../../utils/formatCount';

/** The LIVE tag and the viewer count. */
export function StreamBadges({ stream }: { stream: Stream }) {
  const { t } = useTranslation();
  if (stream.state !== 'live') {
    const label = stream.state === 'starting' ? 'starting' : 'ended';
    return <StreamBadge label={t(`live.tag.${label}`)} />;
  }
  return (
    <>
      <StreamBadge label={t('common.post.liveTag')} tone="live" />
      <View
        accessible
        role="img"
        aria-label={t('live.viewerCount', { count: stream.viewerCount })}
      >
        <StreamBadge icon="eye" label={formatCount(stream.viewerCount)} />
      </View>
    </>
  );
}

export function StreamBadge(
  props: Pick<ComponentProps<typeof Badge>, 'icon' | 'label' | 'tone'>,
) {
  return (
    <Badge
      tone="translucent"
      {...props}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', minHeight: 28 },
});
