import { useTranslation } from 'react-i18next';

import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { Composer } from './components/Composer';
import { useOpenDraft } from './hooks/useOpenDraft';

export function CreateScreen({ route }: RootScreenProps<'Create'>) {
  const { t } = useTranslation();
  const draftId = useOpenDraft(route.params);
  const isNew = !route.params?.draftId;
  const header = (
    <Header
      leading="close"
      title={t(isNew ? 'create.title' : 'create.draftTitle')}
    />
  );

  return draftId ? (
    <Composer key={draftId} draftId={draftId} isNew={isNew} header={header} />
  ) : (
    <Screen header={header}>{null}</Screen>
  );
}
