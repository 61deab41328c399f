import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createDevServices } from './devServices';
import { DevMenu } from './menu/DevMenu';

const services = createDevServices();

registerRootComponent(() => (
  <App services={services}>
    <DevMenu />
  </App>
));
