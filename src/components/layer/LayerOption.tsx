import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  isSubmissionOpen,
  type LayerSubmission,
  type LayerSummary,
} from '../../api/layersApi';
import { createThemedStyles } from '../../styles/theme';
import { joinMetadata } from '../../utils/text';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { LayerThumbnail } from './LayerThumbnail';

const COLLAPSED_RULE_LINE_COUNT = 2;

interface LayerOptionProps {
  layer: LayerSummary;
  /** The post's earlier submission to this Layer, which rules out another. */
  submission: LayerSubmission | undefined;
  isSelected: boolean;
  onSelect: (layer: LayerSummary) => void;
}

export function LayerOption({
  layer,
  submission,
  isSelected,
  onSelect,
}: LayerOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function getDescription(): string {
    if (submission) {
      return t(`layers.picker.state.${submission.state}`);
    }
    const eligibility = layer.distanceM === 0 ? 'inside' : 'outside';
    return joinMetadata(
      layer.distanceM === null
        ? layer.theme
        : t(`layers.picker.${eligibility}`),
      layer.approvalMode === 'manual' && t('layers.picker.needsApproval'),
    );
  }

  return (
    <View>
      <OptionRow
        leading={<LayerThumbnail layer={layer} />}
        title={layer.name}
        description={getDescription()}
        numberOfLines={2}
        isSelected={submission ? isSubmissionOpen(submission) : isSelected}
        isDisabled={submission !== undefined}
        onPress={() => onSelect(layer)}
      />
      {layer.rules !== '' && !submission && (
        <View style={styles.rules}>
          <AppText
            variant="metadata"
            color={isSelected ? 'text' : 'textMuted'}
            numberOfLines={isSelected ? undefined : COLLAPSED_RULE_LINE_COUNT}
          >
            {layer.rules}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  rules: {
    marginLeft: sizes.iconTile + spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
