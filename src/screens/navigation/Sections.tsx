import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../state/context';
import { Icon, type IconName } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { outOfReach } from '../../ui/overlays';
import { TouchRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { Asphalt, usePalette } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { BackupScreen } from '../backup/BackupScreen';
import { CustomersScreen } from '../customers/CustomersScreen';
import { JobsScreen } from '../jobs/JobsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { SectionRoutes } from '../shared/routes';
import { TreadMark } from '../shared/TreadMark';
import { useWords } from '../shared/words';
import { TakingsScreen } from '../takings/TakingsScreen';

const sections: { name: keyof SectionRoutes; icon: IconName; component: ComponentType }[] = [
  { name: 'Jobs', icon: 'jobs', component: JobsScreen },
  { name: 'Customers', icon: 'customers', component: CustomersScreen },
  { name: 'Takings', icon: 'takings', component: TakingsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
  { name: 'Backup', icon: 'backup', component: BackupScreen },
];

function Menu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const t = useWords();
  const { accent } = usePalette();
  const { top, bottom, left } = useSafeAreaInsets();
  const { name: business } = useProfile();
  return (
    <Asphalt
      role="navigation"
      style={{ flex: 1, paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
      {...outOfReach(useDrawerStatus() === 'closed')}
    >
      <ScrollView>
        <Stack gap="xs" style={{ padding: space.xl }}>
          {!!business && (
            <Text kind="caps" colour="muted">
              {t('appName')}
            </Text>
          )}
          <Text kind="title" numberOfLines={3}>
            {business || t('appName')}
          </Text>
        </Stack>
        <TreadMark />
        <Stack gap="xs" style={{ padding: space.s, paddingTop: space.l }}>
          {sections.map(({ name, icon }, index) => {
            const current = index === state.index;
            return (
              <TouchRow
                key={name}
                label={t(`sections.${name}`)}
                aria-current={current}
                accessibilityState={{ selected: current }}
                onPress={() => (current ? navigation.closeDrawer() : navigation.navigate(name))}
                style={current && { backgroundColor: accent, borderRadius: radius.m }}
              >
                <Icon name={icon} colour={current ? 'ink' : 'text'} />
                <Text kind="heading" colour={current ? 'ink' : 'text'}>
                  {t(`sections.${name}`)}
                </Text>
              </TouchRow>
            );
          })}
        </Stack>
      </ScrollView>
    </Asphalt>
  );
}

const Drawer = createDrawerNavigator<SectionRoutes>();

export function Sections(): ReactNode {
  const t = useWords();
  const { scrim, ink } = usePalette();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <Menu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 272, backgroundColor: ink },
        overlayColor: scrim,
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}
    >
      {sections.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
