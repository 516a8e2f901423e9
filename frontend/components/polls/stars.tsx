import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/styles/tokens';
import { counted } from '@/utils/format';

interface Props {
  label: string;
  /** 0 until one is chosen. */
  value: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Stars({ label, value, onChange, disabled }: Props): ReactNode {
  return (
    <Row gap="xs" role="radiogroup" aria-label={label}>
      {[1, 2, 3, 4, 5].map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-checked={step === value}
          label={counted(step, 'star')}
          disabled={disabled}
          onPress={() => onChange(step)}
          style={styles.star}
        >
          <Icon name={step <= value ? 'star' : 'star-outline'} size={34} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: layout.touch, height: layout.touch, alignItems: 'center', justifyContent: 'center' },
});
