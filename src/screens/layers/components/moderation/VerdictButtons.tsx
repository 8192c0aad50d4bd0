import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { spacing } from '../../../../styles/tokens';

export const verdicts = [
  { state: 'rejected', icon: 'close', variant: 'soft' },
  { state: 'approved', icon: 'checkmark', variant: 'filled' },
] as const;

export type Verdict = (typeof verdicts)[number]['state'];

interface VerdictButtonsProps {
  /** The number of selected items, for a bulk decision. */
  count?: number;
  onDecide: (state: Verdict) => void;
}

export function VerdictButtons({ count, onDecide }: VerdictButtonsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {verdicts.map(({ state, icon, variant }) => (
        <Button
          key={state}
          icon={icon}
          variant={variant}
          label={
            count
              ? t(`layers.queue.${state}.bulk`, { count })
              : t(`layers.queue.${state}.action`)
          }
          isDisabled={count === 0}
          onPress={() => onDecide(state)}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
