import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createDevice } from '../Device';
import { receiveIncomingFile } from '../Device/Documents';
import { listenForDroppedFiles } from './FileDrop';
import ResponderRoot from './ResponderRoot';
import { createSampleFile } from './Sample';
import { cloneTemplate } from './Templates';
import { pressButtonsOnTouchRelease } from './TouchPresses';

// After a reload, the previous page can hold the lock for a moment.
const SECOND_TAB_MESSAGE_DELAY_MS = 1000;

/** Resolves when no other tab runs the app. The lock lasts until unload. */
const acquireTabLock = async rootElement => {
  const message = cloneTemplate('second-tab');
  const timer = setTimeout(
    () => rootElement.append(message),
    SECOND_TAB_MESSAGE_DELAY_MS,
  );
  await new Promise(resolve => {
    navigator.locks.request('splicebook-tab', () => {
      resolve();
      return new Promise(() => {});
    });
  });
  clearTimeout(timer);
  message.remove();
};

const createDeviceOrExplain = async rootElement => {
  try {
    return await createDevice();
  } catch (error) {
    rootElement.append(cloneTemplate('storage-failure'));
    throw error;
  }
};

const loadIconFont = async () => {
  const font = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
  document.fonts.add(await font.load());
};

const listenForIncomingFiles = () => {
  listenForDroppedFiles(receiveIncomingFile);
  window.addEventListener('message', ({ origin, data }) => {
    if (origin === location.origin && data instanceof File) {
      receiveIncomingFile(data);
    }
  });
  window.parent.postMessage('appReady', location.origin);

  if (location.hash === '#sample') {
    history.replaceState(null, '', location.pathname + location.search);
    receiveIncomingFile(createSampleFile());
  }
};

/** Fetches every resource before rendering, so the app then works offline. */
export const launchApp = async rootElement => {
  listenForIncomingFiles();
  await acquireTabLock(rootElement);
  const [device] = await Promise.all([
    createDeviceOrExplain(rootElement),
    loadIconFont(),
  ]);

  pressButtonsOnTouchRelease();
  AppRegistry.setWrapperComponentProvider(() => ResponderRoot);
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: rootElement,
    initialProps: { device },
  });
  rootElement.dataset.launched = 'true';
};
