import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from '../../src/services/filePicker';

const CONTENT = new ArrayBuffer(8);

function pickFile(fileFields) {
  const result = { name: 'customers.csv', size: 8, arrayBuffer: async () => CONTENT, delete: jest.fn(), ...fileFields };
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result });
  return filePicker.pickFile({ maxBytes: 8 });
}

test('the picked file has its name and content', async () => {
  expect(await pickFile()).toEqual({ name: 'customers.csv', content: CONTENT });
});

test('a file over maxBytes is not read', async () => {
  expect((await pickFile({ size: 9 })).content).toBeNull();
});

test('the copy that iOS returns is deleted, and the original that Android returns is not', async () => {
  const deleteFile = jest.fn();

  await pickFile({ delete: deleteFile });

  expect(deleteFile).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test.each([
  ['primary:Download/customers.csv', 'customers.csv'],
  ['msf:1042', null],
])('the Android document %s has the name %s', async (name, expectedName) => {
  expect((await pickFile({ name })).name).toBe(expectedName);
});

test('a cancelled picker resolves to null', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await filePicker.pickFile({ maxBytes: 8 })).toBeNull();
});
