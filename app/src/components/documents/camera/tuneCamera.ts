import type { View } from 'react-native';

export async function tuneCamera(_preview: View): Promise<void> {
  // A phone's camera already takes its largest picture.
}
