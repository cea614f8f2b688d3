import { App } from '@friends/app/src/App';
import { createDevice } from '@friends/app/src/device/createDevice';
import { registerRootComponent } from 'expo';
import { AlertTray } from './AlertTray';
import { DevLink } from './DevLink';
import { createSocketPush } from './socketPush';

const laptop = createDevice();
const push = createSocketPush(laptop.ports);
const device = { ...laptop, push };

registerRootComponent(() => (
  <>
    <App device={device} signedOutFooter={<DevLink />} />
    <AlertTray push={push} />
  </>
));
