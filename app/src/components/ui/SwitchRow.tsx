import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '@/constants/theme';
import { Row } from './Row';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  detail?: string;
  disabled?: boolean;
  testID?: string;
}

const track = { false: colors.border, true: colors.teal };

export function SwitchRow({ label, detail, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row
      title={label}
      detail={detail}
      right={
        <Switch
          {...props}
          aria-label={label}
          onValueChange={onChange}
          trackColor={track}
          thumbColor={colors.white}
          hitSlop={12}
        />
      }
    />
  );
}
