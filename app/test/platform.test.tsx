// What a browser does by itself, or never meets.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { resolveUri } from '@/services/files/disk';
import { queueUpload } from '@/stores/uploads/send';

test.each([
  ['a screen', <Screen key="screen" />],
  ['a dialog', <Dialog key="dialog" visible title="Edit" onClose={() => undefined} />],
])('%s makes room for the keyboard, since an edge-to-edge window does not shrink', async (_, element) => {
  render(element);
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children[0];
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 800 } } });
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500, height: 300 } }));
  expect(frame).toHaveStyle({ paddingBottom: 300 });
});

test('a dialog closes on Android’s Back, and turns with an iPhone', () => {
  const onClose = jest.fn();
  render(<Dialog visible title="Edit" onClose={onClose} />);
  const modal = screen.UNSAFE_getByType(Modal);
  fireEvent(modal, 'requestClose');
  expect(onClose).toHaveBeenCalled();
  expect(modal.props.supportedOrientations).toContain('landscape');
});

test('a waiting upload leaves the cache, and is stored by name since iOS moves the app’s folder', async () => {
  const picked = new File(Paths.cache, 'picked');
  picked.write('%PDF-1.7');
  const { id, file } = await queueUpload('application', 'transcript', {
    uri: picked.uri,
    name: 'not.pdf',
    mimeType: 'application/pdf',
  });
  expect(resolveUri(file.uri).startsWith(Paths.document.uri)).toBe(true);
  expect(new File(resolveUri(file.uri)).textSync()).toBe('%PDF-1.7');
  await waitFor(async () => expect(await AsyncStorage.getItem('uploads')).toContain(id));
  expect(await AsyncStorage.getItem('uploads')).not.toMatch(/file:|%PDF/);
});
