import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LayerSummary } from '../../../../api/layersApi';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Touchable } from '../../../../components/common/Touchable';
import { formatLayerMetadata } from '../../../../components/layer/layerText';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { usePlatform } from '../../../../platform/PlatformContext';
import { spacing } from '../../../../styles/tokens';
import { formatCount } from '../../../../utils/formatCount';
import { CoverMosaic } from '../CoverMosaic';
import { LayerFollowButton } from '../LayerFollowButton';

export function LayerCard({ layer }: { layer: LayerSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const isLargeText = useIsLargeText();
  const { id: layerId, name, pendingCount } = layer;
  const metadata = formatLayerMetadata(layer, usesMetricSystem);
  const openLayer = () => navigation.navigate('Layer', { layerId });

  return (
    <View style={styles.card}>
      <Touchable aria-hidden focusable={false} onPress={openLayer}>
        <CoverMosaic layer={layer} />
      </Touchable>
      <View style={styles.caption}>
        <Touchable
          aria-label={`${name}, ${metadata}`}
          onPress={openLayer}
          style={[styles.text, isLargeText && styles.fullWidth]}
        >
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="metadata" numberOfLines={2}>
            {metadata}
          </AppText>
        </Touchable>
        {pendingCount > 0 ? (
          <Button
            variant="soft"
            size="small"
            icon="file-tray-full-outline"
            label={t('layers.list.review', {
              value: formatCount(pendingCount),
            })}
            accessibilityLabel={t('layers.list.reviewLabel', {
              count: pendingCount,
              name,
            })}
            onPress={() => navigation.navigate('LayerModeration', { layerId })}
          />
        ) : (
          <LayerFollowButton isPrimary layer={layer} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    gap: 1,
    paddingVertical: 2,
  },
  fullWidth: { flexBasis: '100%' },
});
