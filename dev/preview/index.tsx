import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { RootApp } from '@/components/providers/RootApp';
import { routeContext } from '@/route-context';
import { apiBaseUrl, readSetting, services } from './preview-services';
import { PreviewPanel } from './PreviewPanel';

// The bottom sheet calls this on blur, and react-native-web has it only under its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Browser tests set the position and the network through this.
Object.assign(window, { deviceServices: services });

const isPanelShown = readSetting('panel') !== 'off';

function Preview(): ReactElement {
  return (
    <>
      <RootApp services={services} routeContext={routeContext} apiBaseUrl={apiBaseUrl} />
      {isPanelShown && <PreviewPanel />}
    </>
  );
}

registerRootComponent(Preview);
