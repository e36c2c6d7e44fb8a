// A disk that fills up, as expo-file-system's native handles report it: part of a write lands, then it throws.
const { File, Paths } = require('expo-file-system');
const { Platform } = require('react-native');

const MESSAGE = Platform.select({
  android: "Unable to write to a file handle: 'write failed: ENOSPC (No space left on device)'",
  ios: 'The file couldn’t be saved because there isn’t enough space.',
});

/** Returns the function that frees the disk again. */
function fillDisk(freeBytes) {
  const probe = new File(Paths.cache, 'probe');
  probe.create({ overwrite: true });
  const handles = Object.getPrototypeOf(probe.open());
  const { writeBytes } = handles;
  handles.writeBytes = function (bytes) {
    const fitting = bytes.subarray(0, freeBytes);
    freeBytes -= fitting.length;
    writeBytes.call(this, fitting);
    if (fitting.length < bytes.length) throw new Error(MESSAGE);
  };
  return () => void (handles.writeBytes = writeBytes);
}

module.exports = { fillDisk };
