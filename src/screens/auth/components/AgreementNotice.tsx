import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { useOperatorLinks } from '../../../config/useOperatorLinks';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { sizes, spacing } from '../../../styles/tokens';

/** The links are views of their own, because a span inside a text cannot have a 44-point target. */
export function AgreementNotice() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const operatorLinks = useOperatorLinks(['terms', 'privacy']);
  if (operatorLinks.length === 0) {
    return null;
  }

  return (
    <View style={styles.notice}>
      <AppText variant="metadata" align="center">
        {t('auth.signIn.agreement')}
      </AppText>
      <View style={[styles.links, !isLargeText && styles.compactLinks]}>
        {operatorLinks.map(({ name, openUrl }, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <AppText variant="metadata">
                {t('auth.signIn.agreementConjunction')}
              </AppText>
            )}
            <Touchable role="link" onPress={openUrl} style={styles.link}>
              <AppText variant="metadata" color="text" style={styles.label}>
                {t(`settings.operator.${name}.title`)}
              </AppText>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  // The targets are taller than their text. Overlapping the first line keeps the sentence's line spacing.
  compactLinks: { marginTop: -spacing.md },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
