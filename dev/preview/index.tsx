import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { RootApp } from '@/components/providers/RootApp';
import { createAppRuntime } from '@/lib/session/app-runtime';
import { routeContext } from '@/route-context';
import { apiBaseUrl, readSetting, services } from './preview-services';
import { PreviewPanel } from './PreviewPanel';

// The bottom sheet calls this on blur, and react-native-web has it only under its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Browser tests set the position and the network through this.
Object.assign(window, { deviceServices: services });

const runtime = createAppRuntime(services, apiBaseUrl);
const isPanelShown = readSetting('panel') !== 'off';

function Preview(): ReactElement {
  return (
    <>
      <RootApp runtime={runtime} routeContext={routeContext} />
      {isPanelShown && <PreviewPanel />}
    </>
  );
}

registerRootComponent(Preview);
