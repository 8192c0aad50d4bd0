import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/common/Banner';
import { StatusPill } from '../../../../components/common/StatusPill';
import {
  findBoundaryProblem,
  MIN_VERTEX_COUNT,
  type BoundaryDraft,
} from '../../boundary';

interface BoundaryHintProps {
  draft: BoundaryDraft;
  isLoading: boolean;
}

/** Says what to do next, or what is wrong. */
export function BoundaryHint({ draft, isLoading }: BoundaryHintProps) {
  const { t } = useTranslation();
  if (isLoading) {
    return <StatusPill isLoading label={t('layers.boundary.hint.loading')} />;
  }
  if (draft.type === 'region') {
    return (
      <StatusPill icon="lock-closed" label={t('layers.boundary.hint.region')} />
    );
  }
  const problem = findBoundaryProblem(draft);
  if (problem && problem !== 'tooFewVertices') {
    return (
      <Banner
        isFloating
        tone="danger"
        title={t(`layers.boundary.problem.${problem}`)}
      />
    );
  }

  const missingCount = MIN_VERTEX_COUNT - draft.vertices.length;
  return (
    <StatusPill
      icon="hand-left-outline"
      label={
        missingCount > 0
          ? t('layers.boundary.hint.add', { count: missingCount })
          : t('layers.boundary.hint.edit')
      }
    />
  );
}
