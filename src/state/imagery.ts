import { deviceFiles } from '@/device/files/files';
import { tileDownloader } from '@/mapping/imagery/downloader';

/** The device's regions. It outlives screens and projects, so a download goes on wherever the user is. */
export const imagery = tileDownloader(deviceFiles);
