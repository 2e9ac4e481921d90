import {
  DocumentDirectoryPath,
  moveFile,
  pathForGroup,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import LanwardNative from 'lanward-native';
import { Platform } from 'react-native';
import { APP_GROUP_ID, WIDGET_FILE_NAME } from '../../constants';
import type { WidgetsAdapter } from '../../types';

/** On iOS `writeFile` is atomic, whereas `moveFile` refuses an existing destination. */
async function writeIosFile(json: string) {
  const directory = await pathForGroup(APP_GROUP_ID);
  await writeFile(`${directory}/${WIDGET_FILE_NAME}`, json);
}

/** On Android `writeFile` truncates in place, whereas `moveFile` is an atomic rename. */
async function writeAndroidFile(json: string) {
  const path = `${DocumentDirectoryPath}/${WIDGET_FILE_NAME}`;
  const temporaryPath = `${path}.tmp`;
  await writeFile(temporaryPath, json);
  await moveFile(temporaryPath, path);
}

const replaceFile = Platform.OS === 'ios' ? writeIosFile : writeAndroidFile;

export function createWidgetsAdapter(): WidgetsAdapter {
  let lastWrite = Promise.resolve();
  return {
    writeFile(json) {
      // Writes run in sequence, because they share the temporary file.
      const startWrite = () => replaceFile(json);
      lastWrite = lastWrite.then(startWrite, startWrite);
      return lastWrite;
    },
    reload: () => LanwardNative.reloadWidgets(),
  };
}
