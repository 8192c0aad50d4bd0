import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Layer } from '../../../../api/layersApi';
import { AppText } from '../../../../components/common/AppText';
import { FormFooter } from '../../../../components/common/FormFooter';
import { OptionRow } from '../../../../components/common/OptionRow';
import { TextField } from '../../../../components/common/TextField';
import { approvalModeIcons } from '../../../../components/layer/layerText';
import { FormScreen } from '../../../../components/layout/FormScreen';
import { LIMITS } from '../../../../config/limits';
import { useLayerForm } from '../../hooks/useLayerForm';
import { BoundaryEditor } from '../boundary/BoundaryEditor';
import { ThemeField } from './ThemeField';
import { TypeFields, type BoundarySource } from './TypeFields';

const approvalModes = ['manual', 'auto'] as const;

interface LayerEditorProps {
  header: ReactNode;
  /** Omit it to create a Layer. */
  layer?: Layer;
}

export function LayerEditor({ header, layer }: LayerEditorProps) {
  const { t } = useTranslation();
  const form = useLayerForm(layer);
  const [boundarySource, setBoundarySource] = useState<BoundarySource | null>(
    null,
  );
  const { values, errors, changeValues } = form;

  if (boundarySource) {
    return (
      <BoundaryEditor
        history={form.history}
        startsWithSearch={boundarySource === 'search'}
        onClose={() => setBoundarySource(null)}
      />
    );
  }

  return (
    <FormScreen
      header={header}
      footer={
        <FormFooter
          error={form.saveError}
          label={t(layer ? 'layers.form.save' : 'layers.form.create')}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        label={t('layers.form.name')}
        placeholder={t('layers.form.namePlaceholder')}
        value={values.name}
        onChangeText={name => changeValues({ name })}
        maxGraphemes={LIMITS.maxLayerNameLength}
        error={errors.name}
      />
      <TypeFields form={form} onEditBoundary={setBoundarySource} />
      <ThemeField
        value={values.theme}
        error={errors.theme}
        onChange={theme => changeValues({ theme })}
      />
      <TextField
        multiline
        label={t('layers.rules.title')}
        placeholder={t('layers.form.rulesPlaceholder')}
        value={values.rules}
        onChangeText={rules => changeValues({ rules })}
        maxGraphemes={LIMITS.maxRulesLength}
      />
      <View role="radiogroup" aria-label={t('layers.form.approval')}>
        <AppText variant="label">{t('layers.form.approval')}</AppText>
        {approvalModes.map(approvalMode => (
          <OptionRow
            key={approvalMode}
            icon={approvalModeIcons[approvalMode]}
            title={t(`layers.form.${approvalMode}.title`)}
            description={t(`layers.form.${approvalMode}.description`)}
            isSelected={approvalMode === values.approvalMode}
            onPress={() => changeValues({ approvalMode })}
          />
        ))}
      </View>
    </FormScreen>
  );
}
