import type { Layer } from '../../api/layersApi';
import { LIMITS } from '../../config/limits';
import { i18n } from '../../i18n';
import { countGraphemes } from '../../utils/text';
import { findBoundaryProblem, type BoundaryDraft } from './boundary';
import { normalizeTheme } from './themes';

export type LayerFormValues = Pick<
  Layer,
  'name' | 'type' | 'theme' | 'rules' | 'approvalMode'
>;
type LayerFormErrors = Partial<
  Record<'name' | 'boundary' | 'theme' | 'rules', string>
>;

export function getInitialValues(layer: Layer | undefined): LayerFormValues {
  return {
    name: layer?.name ?? '',
    type: layer?.type ?? 'thematic',
    theme: layer?.theme ?? '',
    rules: layer?.rules ?? '',
    approvalMode: layer?.approvalMode ?? 'manual',
  };
}

function findLengthError(text: string, maxLength: number): string | undefined {
  const count = countGraphemes(text) - maxLength;
  return count > 0 ? i18n.t('common.tooLong', { count }) : undefined;
}

export function validateLayerForm(
  { name, type, theme, rules }: LayerFormValues,
  draft: BoundaryDraft,
): LayerFormErrors {
  const boundaryProblem = type === 'regional' && findBoundaryProblem(draft);
  return {
    name: name.trim()
      ? findLengthError(name, LIMITS.maxLayerNameLength)
      : i18n.t('layers.form.nameMissing'),
    boundary: boundaryProblem
      ? i18n.t(`layers.boundary.problem.${boundaryProblem}`)
      : undefined,
    theme: normalizeTheme(theme)
      ? findLengthError(theme, LIMITS.maxLayerThemeLength)
      : i18n.t('layers.form.themeMissing'),
    rules: findLengthError(rules, LIMITS.maxRulesLength),
  };
}
