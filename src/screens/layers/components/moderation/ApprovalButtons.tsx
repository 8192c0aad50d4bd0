import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { spacing } from '../../../../styles/tokens';

export const approvalOptions = [
  { state: 'rejected', icon: 'close', variant: 'soft' },
  { state: 'approved', icon: 'checkmark', variant: 'filled' },
] as const;

export type ApprovalState = (typeof approvalOptions)[number]['state'];

interface ApprovalButtonsProps {
  /** The number of selected items, for a bulk decision. */
  count?: number;
  onDecide: (state: ApprovalState) => void;
}

export function ApprovalButtons({ count, onDecide }: ApprovalButtonsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {approvalOptions.map(({ state, icon, variant }) => (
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
