async function deleteFiles({ fileStore }, { fileKeys }) {
  for (const fileKey of fileKeys) {
    await fileStore.delete(fileKey);
  }
}

export const fileTasks = { delete_files: deleteFiles };
