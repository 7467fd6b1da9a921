import FilePreviewScreen from './FilePreviewScreen';

export const fileScreens = { FilePreview: FilePreviewScreen };
