import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Position } from '../../domain/corners';
import type { Customer, Vehicle } from '../../domain/records/customer';

export type SectionRoutes = Record<
  'Jobs' | 'Customers' | 'Takings' | 'Settings' | 'Backup',
  undefined
>;

export type RootRoutes = {
  Home: undefined;
  /** With a plate, the fitter is looking for the owner of that new vehicle. */
  NewJob: { plate?: string };
  PickVehicle: { customerId: string };
  Job: { id: string };
  Customer: { id: string };
  Vehicle: { id: string };
  NewCustomer: { name?: string; plate?: string; startJob?: boolean };
  EditCustomer: { customer: Customer };
  EditVehicle: { customerId: string; vehicle?: Vehicle; plate?: string; startJob?: boolean };
  Business: undefined;
  BusinessSignature: undefined;
  UsualTax: undefined;
};

/** Finish sent the fitter here, to this field if it names one. */
export interface Fault {
  field?: string;
}

/** The screens inside `Job`. */
export type JobRoutes = {
  Editor: { photoLost?: boolean };
  Corner: { position: Position; fault?: Fault };
  Breakdown: { fault?: Fault };
  Sign: undefined;
  Sheet: undefined;
  Payments: undefined;
};

type Routes = RootRoutes & SectionRoutes & JobRoutes;

export interface RouteOf<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

export const useNav = (): NativeStackNavigationProp<Routes> => useNavigation();

/** Goes back once: a screen that is sliding away can still be tapped. */
export function useGoBack(): () => void {
  const nav = useNav();
  return () => void (nav.isFocused() && nav.goBack());
}
