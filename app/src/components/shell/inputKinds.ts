import type { TextInputProps } from 'react-native';

/** Keyboards and autofill hints, to spread onto a `Field`. */
export const inputKinds = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { password: true, autoComplete: 'current-password' },
  newPassword: { password: true, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps & { password?: boolean }>;
