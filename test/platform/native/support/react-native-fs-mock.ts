const mock = {
  LibraryDirectoryPath: '/Library',
  DocumentDirectoryPath: '/files',
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
};

export default mock;
