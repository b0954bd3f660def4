import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/components/App';
import { deviceServices } from '@/lib/device/deviceServices';

// To sell premium or show ads, add `billing` and `adSlot` to the services; see docs/releasing.md.
registerRootComponent(() => createElement(App, { services: deviceServices }));
