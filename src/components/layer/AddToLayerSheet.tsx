import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  usePostSubmissions,
  useSubmitPost,
  type LayerSummary,
} from '../../api/layersApi';
import type { Post } from '../../api/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { showToast } from '../common/toast';
import { LayerPickerList } from './LayerPickerList';

interface AddToLayerSheetProps extends SheetControlProps {
  post: Post;
}

export function AddToLayerSheet({
  post,
  isVisible,
  onClose,
}: AddToLayerSheetProps) {
  const { t } = useTranslation();
  const [selectedLayer, setSelectedLayer] = useState<LayerSummary | null>(null);
  const { data: submissions } = usePostSubmissions(post.id);
  const submission = useSubmitPost(post.id);

  function selectLayer(layer: LayerSummary | null) {
    setSelectedLayer(layer);
    submission.reset();
  }

  function submitPost() {
    if (!selectedLayer) {
      return;
    }
    submission.mutate(selectedLayer.id, {
      onSuccess: ({ state, layerName: name }) => {
        const result = state === 'pending' ? 'submitted' : 'added';
        onClose();
        selectLayer(null);
        showToast(t(`layers.submission.${result}`, { name }));
      },
    });
  }

  return (
    <Sheet
      hasList
      title={t('layers.submission.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          {post.visibility !== 'public' && !submission.error && (
            <Banner
              icon="lock-closed"
              title={t('layers.submission.restricted')}
            />
          )}
          <Button
            label={t(
              selectedLayer?.approvalMode === 'manual'
                ? 'layers.submission.submit'
                : 'layers.submission.add',
            )}
            isDisabled={!selectedLayer}
            isLoading={submission.isPending}
            onPress={submitPost}
          />
        </>
      }
    >
      <LayerPickerList
        coordinate={post}
        selectedId={selectedLayer?.id}
        submissions={submissions}
        onSelect={selectLayer}
      />
    </Sheet>
  );
}
