import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { FieldError } from '../../../../components/common/FieldError';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { layerTypeIcons } from '../../../../components/layer/layerText';
import { spacing } from '../../../../styles/tokens';
import type { LayerForm } from '../../hooks/useLayerForm';
import { BoundaryPreview } from '../boundary/BoundaryPreview';

export type BoundarySource = 'search' | 'map';

const layerTypes = ['thematic', 'regional'] as const;

interface TypeFieldsProps {
  form: LayerForm;
  onEditBoundary: (source: BoundarySource) => void;
}

/** The Layer's type and, for a regional one, its boundary. */
export function TypeFields({ form, onEditBoundary }: TypeFieldsProps) {
  const { t } = useTranslation();
  const { values, errors, history, changeValues } = form;
  const buttonProps = {
    variant: 'outline',
    size: 'medium',
    style: styles.action,
  } as const;

  return (
    <View style={styles.fields}>
      <AppText aria-hidden variant="label">
        {t('layers.form.type')}
      </AppText>
      <SegmentedControl
        label={t('layers.form.type')}
        options={layerTypes.map(value => ({
          value,
          icon: layerTypeIcons[value],
          label: t(`layers.type.${value}`),
        }))}
        value={values.type}
        onChange={type => changeValues({ type })}
      />
      <AppText variant="metadata">
        {t(`layers.form.typeHint.${values.type}`)}
      </AppText>
      {values.type === 'regional' && (
        <>
          <BoundaryPreview
            draft={history.draft}
            label={t('layers.boundary.edit')}
            onPress={() => onEditBoundary('map')}
          />
          <View style={styles.actions}>
            <Button
              {...buttonProps}
              icon="search"
              label={t('layers.boundary.search')}
              onPress={() => onEditBoundary('search')}
            />
            <Button
              {...buttonProps}
              icon="pencil-outline"
              label={t('layers.boundary.draw')}
              onPress={() => onEditBoundary('map')}
            />
          </View>
          {errors.boundary !== undefined && (
            <FieldError message={errors.boundary} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
