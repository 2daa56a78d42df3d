import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useSession } from '../../state/context';
import type { OpenDraft } from '../../state/deviceSettings';
import { usePalette } from '../../ui/theme';
import { CustomerScreen } from '../customers/CustomerScreen';
import { EditCustomerScreen } from '../customers/EditCustomerScreen';
import { EditVehicleScreen } from '../customers/EditVehicleScreen';
import { NewCustomerScreen } from '../customers/NewCustomerScreen';
import { VehicleScreen } from '../customers/VehicleScreen';
import { JobFlow } from '../job/JobFlow';
import { NewJobScreen } from '../jobs/NewJobScreen';
import { PickVehicleScreen } from '../jobs/PickVehicleScreen';
import { BusinessScreen } from '../settings/BusinessScreen';
import { BusinessSignatureScreen } from '../settings/BusinessSignatureScreen';
import { UsualTaxScreen } from '../settings/UsualTaxScreen';
import type { RootRoutes } from '../shared/routes';
import { Sections } from './Sections';

const Root = createNativeStackNavigator<RootRoutes>();

function backInto({ jobId, position, takingPhoto }: OpenDraft): InitialState {
  const editor = { name: 'Editor', params: { photoLost: takingPhoto } };
  const routes = position ? [editor, { name: 'Corner', params: { position } }] : [editor];
  return { routes: [{ name: 'Home' }, { name: 'Job', params: { id: jobId }, state: { routes } }] };
}

export function Navigation(): ReactNode {
  const { openDraft } = useSession().device.getState();
  const { ground } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer
      theme={theme}
      initialState={openDraft ? backInto(openDraft) : undefined}
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Home" component={Sections} />
        <Root.Screen name="NewJob" component={NewJobScreen} />
        <Root.Screen name="PickVehicle" component={PickVehicleScreen} />
        <Root.Screen
          name="Job"
          component={JobFlow}
          options={({ route }) => ({
            gestureEnabled: getFocusedRouteNameFromRoute(route) !== 'Sign',
          })}
        />
        <Root.Screen name="Customer" component={CustomerScreen} />
        <Root.Screen name="Vehicle" component={VehicleScreen} />
        <Root.Screen name="NewCustomer" component={NewCustomerScreen} />
        <Root.Screen name="EditCustomer" component={EditCustomerScreen} />
        <Root.Screen name="EditVehicle" component={EditVehicleScreen} />
        <Root.Screen name="Business" component={BusinessScreen} />
        <Root.Screen
          name="BusinessSignature"
          component={BusinessSignatureScreen}
          options={{ gestureEnabled: false }}
        />
        <Root.Screen name="UsualTax" component={UsualTaxScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
