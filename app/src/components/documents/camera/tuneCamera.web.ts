import type { View } from 'react-native';

const pictureSize: MediaTrackConstraints = { width: { ideal: 2560 }, height: { ideal: 1920 } };

/** In a browser a photo is a video frame, and expo-camera leaves the video at 640×480: too coarse to read a document. */
export async function tuneCamera(preview: View): Promise<void> {
  const video = (preview as unknown as HTMLElement).querySelector('video')!;
  if (video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((resolve) => video.addEventListener('canplaythrough', resolve, { once: true }));
  }
  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  await track.applyConstraints(pictureSize);
  // The frame on show is still a small one.
  await new Promise((resolve) => video.requestVideoFrameCallback(() => video.requestVideoFrameCallback(resolve)));
}
