import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { answerConfirmation, useConfirmationStore } from './confirmAction';
import { ModalFrame } from './ModalFrame';

/** Draws the pending `confirmAction` request. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const confirmation = useConfirmationStore(state => state.confirmation);

  if (!confirmation) {
    return null;
  }

  const resolveConfirmation = () => {
    useConfirmationStore.setState({ confirmation: null });
    confirmation.resolve(confirmation.isConfirmed === true);
  };

  return (
    <ModalFrame
      position="center"
      isVisible={confirmation.isConfirmed === null}
      onClose={() => answerConfirmation(false)}
      onHidden={resolveConfirmation}
    >
      <View
        role="alertdialog"
        aria-label={confirmation.title}
        style={styles.dialog}
      >
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          // With large text the message scrolls, which only the indicator shows.
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          contentContainerStyle={styles.group}
        >
          <AppText role="heading" variant="subtitle" align="center">
            {confirmation.title}
          </AppText>
          {Boolean(confirmation.message) && (
            <AppText color="textMuted" align="center">
              {confirmation.message}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.group}>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'filled'}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="soft"
            onPress={() => answerConfirmation(false)}
          />
        </View>
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: 20,
    width: '86%',
    maxWidth: 360,
    marginBottom: spacing.xxxl,
    padding: 20,
    paddingTop: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.elevated,
  },
  group: { gap: spacing.sm },
}));
