import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useSaveLayer, type Layer } from '../../../api/layersApi';
import { showToast } from '../../../components/common/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import {
  convertToGeoJson,
  createBoundaryDraft,
  EMPTY_OUTLINE,
} from '../boundary';
import {
  getInitialValues,
  validateLayerForm,
  type LayerFormValues,
} from '../layerForm';
import { normalizeTheme } from '../themes';
import { useBoundaryHistory } from './useBoundaryHistory';

export type LayerForm = ReturnType<typeof useLayerForm>;

/** Edits `layer`, or a new Layer when it is undefined. */
export function useLayerForm(layer: Layer | undefined) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialValues(layer));
  const [initialDraft] = useState(() =>
    layer?.boundary ? createBoundaryDraft(layer.boundary) : EMPTY_OUTLINE,
  );
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const history = useBoundaryHistory(initialDraft);
  const saving = useSaveLayer(layer?.id);
  const allowLeaving = useDiscardGuard(
    history.isChanged || !shallow(values, initialValues),
  );
  const errors = validateLayerForm(values, history.draft);

  /** An unchanged boundary is left out, as it can hold thousands of vertices. */
  function buildBoundaryField() {
    if (values.type === 'thematic') {
      return null;
    }
    return history.isChanged ? convertToGeoJson(history.draft) : undefined;
  }

  function leaveForm(savedLayer: Layer) {
    allowLeaving();
    showToast(t(layer ? 'layers.form.saved' : 'layers.form.created'));
    if (layer) {
      closeScreen();
    } else {
      closeScreen(StackActions.replace('Layer', { layerId: savedLayer.id }));
    }
  }

  function submitForm() {
    setIsSubmitted(true);
    // The invalid field may have scrolled out of view, so a toast points to it.
    if (Object.values(errors).some(Boolean)) {
      showToast(t('layers.form.invalid'), { tone: 'error' });
      return;
    }
    saving.mutate(
      {
        ...values,
        theme: normalizeTheme(values.theme),
        boundary: buildBoundaryField(),
      },
      { onSuccess: leaveForm },
    );
  }

  return {
    values,
    history,
    errors: isSubmitted ? errors : {},
    isSaving: saving.isPending,
    saveError: saving.error,
    changeValues: (changes: Partial<LayerFormValues>) =>
      setValues(previous => ({ ...previous, ...changes })),
    submitForm,
  };
}
