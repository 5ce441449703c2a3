import { toJpeg } from './images';

export const shrinkImage = async (uri: string): Promise<string> => (await toJpeg(uri)).uri;
