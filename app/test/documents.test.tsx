import AsyncStorage from '@react-native-async-storage/async-storage';
import { documentsStep, limits } from '@scholarship/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Modal, Platform } from 'react-native';
import { wipeSession } from '@/stores/session';
import { useUploadQueue } from '@/stores/uploads';
import { launchApp, withStandIn } from './support/app';
import {
  answerCameraPrompt,
  fitDevices,
  heicHeader,
  pickNext,
  refuseNextUpload,
  sharp,
  sidewaysPhoto,
} from './support/capture';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const standIn = withStandIn();
beforeAll(fitDevices);

const slot = () => within(screen.getByTestId('slot-transcript'));
const onDisk = (folder = new Directory(Paths.document, 'uploads')) => (folder.exists ? folder.list() : []);

async function press(name: string, scope = () => screen) {
  fireEvent.press(await waitFor(() => scope().getByRole('button', { name, disabled: false })));
}

async function openDocumentsStep() {
  const [student, { foundation, staff }] = [await standIn.student(), await standIn.foundation()];
  const period = await standIn.period(staff);
  const { id } = await standIn.draft(student, period, { currentStep: documentsStep });
  await launchApp({ as: student, link: `foundations/${foundation.id}/apply/${period.id}` });
  await screen.findByTestId('slot-transcript');
  const documents = async () => (await student.api.getApplication({ params: { id } })).documents;
  async function storedImage() {
    const { url } = await student.api.getDocumentLink({ params: { id: (await documents())[0].id } });
    return sharp(Buffer.from(await (await fetch(url)).arrayBuffer())).metadata();
  }
  return { student, documents, storedImage };
}

async function openCamera(allowed: boolean) {
  answerCameraPrompt(allowed);
  await press('Camera', slot);
  if (Platform.OS !== 'android') return;
  await screen.findByText(/only to photograph your documents/);
  await press('Continue');
}

async function choosePdf(name = 'belge.pdf') {
  pickNext(name, (await standIn.pdf()).buffer);
  await press('Choose file', slot);
}

test('Acceptance 5: a photo is taken, rotated and cropped, then attached with a thumbnail', async () => {
  const { documents, storedImage } = await openDocumentsStep();
  const cachedBefore = onDisk(Paths.cache).length;
  await openCamera(true);
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  const camera = screen.UNSAFE_getByType(CameraView);
  expect(camera.props).toMatchObject({ facing: 'back', enableTorch: true });
  await act(() => camera.props.onCameraReady());
  await press('Take photo');
  await press('Rotate');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Rotate' })).toBeEnabled());

  fireEvent(screen.getByTestId('crop-area'), 'layout', { nativeEvent: { layout: { width: 444, height: 444 } } });
  const corner = screen.getByRole('slider', { name: 'Bottom right corner' });
  act(() => corner.props.onResponderGrant({ nativeEvent: { pageX: 400, pageY: 300 } }));
  act(() => corner.props.onResponderMove({ nativeEvent: { pageX: 900, pageY: 200 } }));
  await press('Use photo');

  await waitFor(() => slot().getByTestId('thumbnail', { includeHiddenElements: true }));
  expect(await storedImage()).toMatchObject({ format: 'jpeg', width: 2000, height: 1000 });
  expect((await documents())[0].sizeBytes).toBeLessThanOrEqual(limits.fileBytes);
  expect([onDisk().length, onDisk(Paths.cache).length]).toEqual([0, cachedBefore]);
});

test('Acceptance 6: a denied camera leads to Settings, and a chosen PDF still attaches and opens', async () => {
  const { documents } = await openDocumentsStep();
  await openCamera(false);
  await screen.findByText(/Camera access is turned off/);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const name = 'Öğrenci Belgesi (İTÜ).pdf';
  pickNext(name.normalize('NFD'), (await standIn.pdf()).buffer);
  const modal = slot().UNSAFE_getByType(Modal);
  await press('Choose file', () => within(modal));
  if (Platform.OS === 'ios') act(() => modal.props.onDismiss());
  await press(`Open ${name}`);
  expect(await documents()).toMatchObject([{ fileName: name, mimeType: 'application/pdf' }]);

  await press('Open PDF');
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(`${standIn.url}/files/`))
      : expect(startActivityAsync).toHaveBeenCalledWith(
          'android.intent.action.VIEW',
          expect.objectContaining({ type: 'application/pdf', flags: 1 }),
        ),
  );
});

test('a 14 MB HEIC named .jpg is converted and resized on the phone', async () => {
  const { storedImage } = await openDocumentsStep();
  pickNext('IMG_1.jpg', Buffer.concat([heicHeader, await sidewaysPhoto()], 14_000_000));
  await press('Choose file', slot);
  await screen.findByRole('button', { name: 'Open IMG_1.jpg' });
  expect(await storedImage()).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
});

test('Retry survives a restart, and makes one document', async () => {
  const { documents } = await openDocumentsStep();
  await standIn.drop('uploadDocument');
  await choosePdf();
  await screen.findByRole('button', { name: 'Retry' });
  const kept = await AsyncStorage.getItem('uploads');
  expect(onDisk()).toHaveLength(1);
  await standIn.reset();

  // A restart leaves only what the phone has stored.
  await act(async () => {
    useUploadQueue.setState({ uploads: [] });
    await AsyncStorage.setItem('uploads', kept);
  });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await act(() => useUploadQueue.persist.rehydrate());
  await press('Retry');
  await screen.findByRole('button', { name: 'Open belge.pdf' });
  expect([(await documents()).length, onDisk().length]).toEqual([1, 0]);
});

test('an upload whose reply was lost shows as attached, once', async () => {
  const { documents } = await openDocumentsStep();
  await standIn.loseReply('uploadDocument');
  await choosePdf();
  await screen.findByRole('button', { name: 'Open belge.pdf' });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect([(await documents()).length, onDisk().length]).toEqual([1, 0]);
});

test('cancelling stops the upload and deletes the phone’s copy', async () => {
  await openDocumentsStep();
  await standIn.slow(600_000, 'uploadDocument');
  await choosePdf();
  await press('Cancel upload of belge.pdf');
  await waitFor(() => expect(screen.queryByText('belge.pdf')).toBeNull());
  expect(onDisk()).toEqual([]);
});

test('discarding the draft deletes a file that waits for Retry', async () => {
  await openDocumentsStep();
  refuseNextUpload(500, { code: 'unexpected', message: 'Try again.' });
  await choosePdf();
  await screen.findByRole('button', { name: 'Retry' });
  await press('Discard draft');
  await press('Discard draft', () => within(screen.getByTestId('confirm')));
  await screen.findByText('Draft discarded');
  expect(onDisk()).toEqual([]);
});

test('a server that cannot store says so and offers Retry; signing out wipes the waiting file', async () => {
  const { student } = await openDocumentsStep();
  refuseNextUpload(503, { code: 'storage_unavailable', message: 'The disk is full.' });
  await choosePdf();
  await screen.findByText('The disk is full.');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await act(() => wipeSession(student.user.id));
  expect(onDisk()).toEqual([]);
});
