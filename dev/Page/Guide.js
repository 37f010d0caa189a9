import { downloadBlob } from '../Device/BrowserDialogs';
import { listenForDroppedFiles } from './FileDrop';
import { createSampleFile } from './Sample';
import { cloneTemplate } from './Templates';

const createGuide = onOpenSample => {
  const guide = cloneTemplate('guide');
  guide.querySelector('#open-sample').addEventListener('click', onOpenSample);
  guide.querySelector('#download-sample').addEventListener('click', () => {
    const file = createSampleFile();
    downloadBlob(file, file.name);
  });
  return guide;
};

/** Shows the guide alone, for a window too narrow to hold it and the app. */
export const showGuide = rootElement => {
  rootElement.append(createGuide(() => location.assign('?view=app#sample')));
};

/** Shows the guide beside an iframe, which confines modals and dimensions. */
export const showFramedApp = rootElement => {
  const phone = cloneTemplate('phone');
  const iframe = phone.querySelector('iframe');
  const appReady = new Promise(resolve => {
    window.addEventListener('message', ({ source, data }) => {
      if (source === iframe.contentWindow && data === 'appReady') {
        resolve();
      }
    });
  });
  const sendFile = async file => {
    await appReady;
    iframe.contentWindow.postMessage(file, location.origin);
  };

  listenForDroppedFiles(sendFile);
  rootElement.append(
    createGuide(() => sendFile(createSampleFile())),
    phone,
  );
};
