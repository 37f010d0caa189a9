import { showFramedApp, showGuide } from './Page/Guide';

const MIN_FRAMED_WIDTH = 860;

// `?view=app`, `?view=frame` or `?view=guide` overrides the choice by width.
const view =
  new URLSearchParams(location.search).get('view') ??
  (window.innerWidth >= MIN_FRAMED_WIDTH ? 'frame' : 'app');
const rootElement = document.getElementById('root');
rootElement.dataset.view = view;

if (view === 'frame') {
  showFramedApp(rootElement);
} else if (view === 'guide') {
  showGuide(rootElement);
} else {
  import('./Page/AppLauncher').then(({ launchApp }) => launchApp(rootElement));
}
