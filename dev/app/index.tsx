import { App } from '@friends/app/src/App';
import { createDevice } from '@friends/app/src/device/createDevice';
import { registerRootComponent } from 'expo';
import { DevLink } from './DevLink';

const device = createDevice();

registerRootComponent(() => <App device={device} signedOutFooter={<DevLink />} />);
