import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteAccount, useDeletionSummary } from '../../api/accountApi';
import { useSession } from '../../auth/SessionContext';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { AppText } from '../../components/common/AppText';
import { confirmAction } from '../../components/common/confirmAction';
import { FormFooter } from '../../components/common/FormFooter';
import { QueryState } from '../../components/common/QueryState';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { showToast } from '../../components/common/toast';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { useEraseDrafts } from '../../drafts/useDrafts';
import { spacing } from '../../styles/tokens';
import { DeletionList } from './components/DeletionList';
import { ExportRow } from './components/ExportRow';
import { SettingsSection } from './components/SettingsSection';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { handle } = useCurrentUser();
  const { signOut } = useSession();
  const eraseDrafts = useEraseDrafts();
  const summaryQuery = useDeletionSummary();
  const deletion = useDeleteAccount(async () => {
    await eraseDrafts();
    signOut();
    showToast(t('settings.deletion.done'));
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle', { handle }),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <FormScreen
      header={<Header title={t('settings.deletion.title')} />}
      footer={
        <FormFooter
          error={deletion.error}
          variant="danger"
          label={t('settings.deletion.submit')}
          isDisabled={summaryQuery.data === undefined}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <QueryState query={summaryQuery} skeleton={<RowsSkeleton />}>
        {summary => (
          <>
            <View style={styles.intro}>
              <AppText role="heading" variant="title">
                {t('settings.deletion.heading')}
              </AppText>
              <AppText color="textMuted">
                {t('settings.deletion.intro', { handle })}
              </AppText>
            </View>
            <DeletionList summary={summary} />
            <SettingsSection title={t('settings.deletion.keepCopy')}>
              <ExportRow />
            </SettingsSection>
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
});
