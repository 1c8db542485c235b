import { createRoot } from 'react-dom/client';
import App from '../../App';
import { startApp } from '../../src/bootstrap/startApp';
import type { AiMode } from '../aiRouting';
import type { Network } from '../routes';
import { createBrowserServices } from './browserServices';
import './mouseAsFinger';
import { Panel } from './panel/Panel';

declare const __NETWORK__: Network;
declare const __AI_MODE__: AiMode;

const [phone, panel] = [...document.querySelectorAll('#phone, #panel')].map(
  element => createRoot(element),
);

phone.render(
  <App store={startApp(createBrowserServices(__NETWORK__, __AI_MODE__))} />,
);

const isWide = matchMedia('(min-width: 820px)');
const notice = (
  <p>This preview is connected to Telegram. Messages sent here are real.</p>
);
const drawPanel = () =>
  panel.render(
    isWide.matches &&
      (__NETWORK__ === 'loopback' ? <Panel aiMode={__AI_MODE__} /> : notice),
  );
isWide.addEventListener('change', drawPanel);
drawPanel();
