import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createExpoPlatform } from '@/platform/expo/platform';

const platform = createExpoPlatform();

function Root(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(Root);
