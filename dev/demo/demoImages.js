import { readFile } from 'node:fs/promises';
import path from 'node:path';

export const DEMO_PHOTOS = {
  crackedBelt: { fileName: 'cracked-belt.jpg', caption: 'Cracks across the timing belt' },
  scoredRotor: { fileName: 'scored-rotor.jpg', caption: 'Front left rotor, deeply scored' },
  wornPads: { fileName: 'worn-pads.jpg', caption: 'Front pads, worn to the metal' },
};

export function readDemoImage(fileName) {
  return readFile(path.join(import.meta.dirname, 'images', fileName));
}
