import { StyleSheet, View } from 'react-native';

import { useLayer } from '../../api/layersApi';
import { CardsSkeleton } from '../../components/common/Skeleton';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { PostGridSkeleton } from '../../components/post/PostGrid';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { LayerView } from './components/detail/LayerView';

export function LayerScreen({ route }: RootScreenProps<'Layer'>) {
  const layerQuery = useLayer(route.params.layerId);
  return (
    <QueryScreen
      query={layerQuery}
      header={<Header />}
      skeleton={
        <View style={styles.skeleton}>
          <CardsSkeleton cardCount={1} />
          <PostGridSkeleton />
        </View>
      }
    >
      {layer => <LayerView layer={layer} onRefresh={layerQuery.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.screen },
});
