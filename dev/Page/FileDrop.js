/** Calls `listener(file)` for each file that is dropped on this window. */
export const listenForDroppedFiles = listener => {
  const hasFiles = event => event.dataTransfer.types.includes('Files');

  window.addEventListener('dragover', event => {
    if (hasFiles(event)) {
      event.preventDefault();
    }
  });
  window.addEventListener('drop', event => {
    if (hasFiles(event)) {
      event.preventDefault();
      [...event.dataTransfer.files].forEach(file => listener(file));
    }
  });
};
