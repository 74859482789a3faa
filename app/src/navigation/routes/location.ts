import { EditAddressScreen } from '../../screens/location/EditAddressScreen';
import { SavedAddressesScreen } from '../../screens/location/SavedAddressesScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const locationRoutes: RouteDefinition[] = [
  defineRoute('SavedAddresses', SavedAddressesScreen, ['customer']),
  defineRoute('EditAddress', EditAddressScreen, ['customer']),
];
