/**
 * The native halves of the camera, picker, manipulator and uploader. Expo's own JavaScript runs above them,
 * over the in-memory disk that expo-file-system ships for tests.
 */
import { nodeFetch } from '@scholarship/testing/network';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import path from 'node:path';
import { runInThisContext } from 'node:vm';

export const sharp = process.getBuiltinModule('node:module').createRequire(__filename)('sharp');
const [NodeFormData, NodeBlob] = runInThisContext('[FormData, Blob]');
const { FileSystemUploadTask } = jest.requireActual(
  path.join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'),
);
let serial = 0;

function cached(bytes: Uint8Array): string {
  const file = new File(Paths.cache, `file-${serial++}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** As a phone's sensor gives it: lying on its side, with an EXIF tag that says so. */
export const sidewaysPhoto = (): Promise<Buffer> =>
  sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'white' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

export const heicHeader = Buffer.from('\0\0\0\x18ftypheic');

function manipulate(uri: string) {
  const bytes = Buffer.from(new File(uri).bytesSync());
  // sharp has no HEIC decoder, so a test's HEIC is that header in front of a JPEG.
  const source = bytes.indexOf(heicHeader) === 0 ? bytes.subarray(heicHeader.length) : bytes;
  const encode = (image) => image.jpeg().toBuffer({ resolveWithObject: true });
  let current = encode(sharp(source).autoOrient());
  const step = (change) => {
    current = current.then(({ data }) => encode(change(sharp(data))));
    return context;
  };
  const context = {
    rotate: (degrees) => step((image) => image.rotate(degrees)),
    resize: ({ width, height }) => step((image) => image.resize(width, height, { fit: 'fill' })),
    crop: ({ originX: left, originY: top, width, height }) =>
      step((image) => image.extract({ left, top, width, height })),
    release() {},
    async renderAsync() {
      const { data, info } = await current;
      const size = { width: info.width, height: info.height };
      return { ...size, release() {}, saveAsync: async () => ({ ...size, uri: cached(data) }) };
    },
  };
  return context;
}

async function upload(url: string, file: File, options) {
  expect(options.uploadType).toBe(UploadType.MULTIPART);
  const body = new NodeFormData();
  for (const [name, value] of Object.entries(options.parameters)) body.set(name, value);
  body.set(options.fieldName, new NodeBlob([Buffer.from(file.bytesSync())], { type: options.mimeType }), file.name);
  this.abort = new (runInThisContext('AbortController'))();
  const reply = await nodeFetch(url, {
    method: options.httpMethod,
    headers: options.headers,
    body,
    signal: this.abort.signal,
  });
  return { status: reply.status, body: await reply.text(), headers: {} };
}

export function fitDevices(): void {
  FileSystemUploadTask.prototype.start = upload;
  FileSystemUploadTask.prototype.cancel = function () {
    this.abort.abort();
  };
  Object.assign(ImageManipulator, { manipulate });
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockImplementation(async () => ({ uri: cached(await sidewaysPhoto()), width: 4000, height: 3000, format: 'jpg' }));
}

export function answerCameraPrompt(granted: boolean): void {
  const answer = { granted, status: granted ? 'granted' : 'denied', canAskAgain: false, expires: 'never' };
  const unasked = { ...answer, granted: false, status: 'undetermined', canAskAgain: true };
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(unasked);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(answer);
}

/** The next choice in the picker, which need not report a size or a type. */
export function pickNext(name: string, bytes: Uint8Array): void {
  jest.spyOn(jest.requireActual('expo-document-picker'), 'getDocumentAsync').mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, uri: cached(bytes), lastModified: 0 }],
  });
}

export function refuseNextUpload(status: number, refusal: { code: string; message: string }): void {
  jest
    .spyOn(FileSystemUploadTask.prototype, 'start')
    .mockResolvedValueOnce({ status, body: JSON.stringify(refusal), headers: {} });
}
