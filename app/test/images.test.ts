import { ImageManipulator } from 'expo-image-manipulator';
import { rotatePhoto, toJpeg } from '@/services/files/images';

test('photos are decoded one at a time, and one that fails holds up no other', async () => {
  const steps: string[] = [];
  const manipulate = (uri: string) => {
    steps.push(`decode ${uri}`);
    const image = { width: 800, height: 600, release() {}, saveAsync: async () => ({ uri }) };
    return {
      renderAsync: async () => (uri === 'damaged' ? Promise.reject(new Error('Not an image')) : image),
      release: () => steps.push(`release ${uri}`),
    };
  };
  Object.assign(ImageManipulator, { manipulate });

  const results = await Promise.allSettled([toJpeg('damaged'), rotatePhoto('whole', 0)]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(steps).toEqual(['decode damaged', 'release damaged', 'decode whole', 'release whole']);
});
