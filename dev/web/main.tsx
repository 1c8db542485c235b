import { createRoot } from 'react-dom/client';
import App from '../../App';
import { startApp } from '../../src/bootstrap/startApp';
import { SIGNED_IN_KEY } from '../../src/redux/features/auth/authEffects';
import type { AiMode } from '../aiRouting';
import type { Network } from '../routes';
import { createBrowserServices } from './browserServices';
import './mouseAsFinger';
import { Panel } from './panel/Panel';
import { SystemLayer } from './system/SystemLayer';

declare const __NETWORK__: Network;
declare const __AI_MODE__: AiMode;

const [phone, system, panel] = [
  ...document.querySelectorAll('#phone, #system, #panel'),
].map(element => createRoot(element));

// A demo account ends with the preview that made it, which is no damage.
if (__NETWORK__ === 'loopback') localStorage.removeItem(SIGNED_IN_KEY);

const store = startApp(createBrowserServices(__NETWORK__, __AI_MODE__));
phone.render(<App store={store} />);
system.render(<SystemLayer />);

const isWide = matchMedia('(min-width: 820px)');
const notice = (
  <p>This preview is connected to Telegram. Messages sent here are real.</p>
);
const drawPanel = () =>
  panel.render(
    isWide.matches &&
      (__NETWORK__ === 'loopback' ? (
        <Panel store={store} aiMode={__AI_MODE__} />
      ) : (
        notice
      )),
  );
isWide.addEventListener('change', drawPanel);
drawPanel();
