import type { Section, Store, User } from '../api/types';
import { RoleGuard } from '../components';
import { CatalogImportScreen } from '../features/import/CatalogImportScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import type { ReportRequest } from '../features/reports/report-options';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { SectionEditScreen } from '../features/sections/SectionEditScreen';
import { SectionOrderScreen } from '../features/sections/SectionOrderScreen';
import { SectionsScreen } from '../features/sections/SectionsScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { RemovalCriteriaScreen } from '../features/settings/RemovalCriteriaScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StaffEditScreen } from '../features/staff/StaffEditScreen';
import { StaffScreen } from '../features/staff/StaffScreen';
import { StoreEditScreen } from '../features/stores/StoreEditScreen';
import { StoresScreen } from '../features/stores/StoresScreen';
import { SubscriptionScreen } from '../features/subscription/SubscriptionScreen';
import { MainStack } from './main-stack';

/** An edit screen gets the row as it was when opened, and adds a new row without one. */
export type AdminParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  RemovalCriteria: undefined;
  Reports: ReportRequest | undefined;
  Insights: undefined;
  Staff: undefined;
  StaffEdit: { user: User } | undefined;
  Stores: undefined;
  StoreEdit: { store: Store } | undefined;
  Sections: undefined;
  SectionEdit: { section: Section } | undefined;
  SectionOrder: undefined;
  Subscription: undefined;
  CatalogImport: undefined;
};

export const adminScreens = (
  <>
    <MainStack.Screen name="Settings" component={SettingsScreen} />
    <MainStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <MainStack.Group
      screenLayout={({ children }) => <RoleGuard minimumRole="manager">{children}</RoleGuard>}
    >
      <MainStack.Screen name="RemovalCriteria" component={RemovalCriteriaScreen} />
      <MainStack.Screen name="Reports" component={ReportsScreen} />
      <MainStack.Screen name="Insights" component={InsightsScreen} />
    </MainStack.Group>
    <MainStack.Group
      screenLayout={({ children }) => <RoleGuard minimumRole="admin">{children}</RoleGuard>}
    >
      <MainStack.Screen name="Staff" component={StaffScreen} />
      <MainStack.Screen name="StaffEdit" component={StaffEditScreen} />
      <MainStack.Screen name="Stores" component={StoresScreen} />
      <MainStack.Screen name="StoreEdit" component={StoreEditScreen} />
      <MainStack.Screen name="Sections" component={SectionsScreen} />
      <MainStack.Screen name="SectionEdit" component={SectionEditScreen} />
      <MainStack.Screen name="SectionOrder" component={SectionOrderScreen} />
      <MainStack.Screen name="Subscription" component={SubscriptionScreen} />
      <MainStack.Screen name="CatalogImport" component={CatalogImportScreen} />
    </MainStack.Group>
  </>
);
