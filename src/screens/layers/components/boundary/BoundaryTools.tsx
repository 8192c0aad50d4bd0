import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { spacing } from '../../../../styles/tokens';
import { EMPTY_OUTLINE, removeSelectedVertex } from '../../boundary';
import type { BoundaryHistory } from '../../hooks/useBoundaryHistory';

export function BoundaryTools({ history }: { history: BoundaryHistory }) {
  const { t } = useTranslation();
  const { draft, isChanged, changeDraft, undoChange } = history;
  const isEmpty = draft.type === 'outline' && draft.vertices.length === 0;
  const toolProps = {
    variant: 'soft',
    size: 'small',
    style: styles.tool,
  } as const;

  return (
    <View style={styles.tools}>
      <Button
        {...toolProps}
        icon="arrow-undo-outline"
        label={t('layers.boundary.undo')}
        isDisabled={!isChanged}
        onPress={undoChange}
      />
      {draft.type === 'outline' && (
        <Button
          {...toolProps}
          label={t('layers.boundary.removeVertex')}
          isDisabled={isEmpty}
          onPress={() => changeDraft(removeSelectedVertex(draft))}
        />
      )}
      <Button
        {...toolProps}
        label={t('common.clear')}
        isDisabled={isEmpty}
        onPress={() => changeDraft(EMPTY_OUTLINE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
