const DOWNLOAD_URL_LIFETIME_MS = 60000;

let isChooserOpen = false;

/** Resolves the chosen `File`s: none on cancel or while a chooser is open. */
export const chooseFiles = async ({ accept, multiple = false }) => {
  if (isChooserOpen) {
    return [];
  }
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  isChooserOpen = true;
  try {
    return await new Promise(resolve => {
      input.addEventListener('change', () => resolve([...input.files]));
      input.addEventListener('cancel', () => resolve([]));
      // Unlike `click`, this throws when the browser refuses to open it.
      input.showPicker();
    });
  } finally {
    isChooserOpen = false;
    input.remove();
  }
};

export const downloadBlob = (blob, name) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
};
