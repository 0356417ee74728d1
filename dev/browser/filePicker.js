import { chooseFiles } from './chooseFiles.js';

export const filePicker = {
  async pickFile({ maxBytes }) {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    return { name: file.name, content: file.size > maxBytes ? null : await file.arrayBuffer() };
  },
};
