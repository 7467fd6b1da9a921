import Share from 'react-native-share';
import { clearTemporaryFiles, keepFile, removeFile } from './localFiles';
import { pickDocument, pickPhoto, takePhoto } from './pickers';
import { downloadFile, uploadFile } from './transfers';

/** @type {import('../PlatformContext').Files} */
export const files = {
  takePhoto,
  pickPhoto,
  pickDocument,
  upload: uploadFile,
  download: downloadFile,
  async share({ uri, mime }) {
    await Share.open({ url: uri, type: mime, failOnCancel: false });
  },
  keep: keepFile,
  remove: removeFile,
  clearTemporary: clearTemporaryFiles,
};
