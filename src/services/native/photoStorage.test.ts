import {FileSystem} from 'react-native-file-access';

import {createPhotoStorage} from './photoStorage';

jest.mock('react-native-file-access', () => ({
  Dirs: {DocumentDir: '/documents'},
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
  },
}));

const photoStorage = createPhotoStorage();

it('moves the temporary file to the documents directory', async () => {
  const fileName = await photoStorage.savePhoto('file:///tmp/capture.jpg');

  expect(FileSystem.mv).toHaveBeenCalledWith(
    '/tmp/capture.jpg',
    `/documents/queued-photos/${fileName}`,
  );
});

it('skips mkdir for an existing directory, which Android rejects', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValueOnce(true);

  await photoStorage.savePhoto('file:///tmp/capture.jpg');

  expect(FileSystem.mkdir).not.toHaveBeenCalled();
});

it('reads a photo as raw bytes', async () => {
  jest.mocked(FileSystem.readFile).mockResolvedValueOnce('/9j/AA==');

  const bytes = new Uint8Array(await photoStorage.readPhoto('a.jpg'));

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0x00]);
});

it('deletes an existing photo', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValueOnce(true);

  await photoStorage.deletePhoto('a.jpg');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/documents/queued-photos/a.jpg');
});

it('skips unlink for a missing photo', async () => {
  await photoStorage.deletePhoto('a.jpg');

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
