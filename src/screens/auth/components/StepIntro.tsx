import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { spacing } from '../../../styles/tokens';

export function StepIntro({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
});
