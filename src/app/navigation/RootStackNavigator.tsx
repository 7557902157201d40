import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ChangePasswordScreen } from "../../modules/auth/screens/ChangePasswordScreen";
import { ForgotPasswordScreen } from "../../modules/auth/screens/ForgotPasswordScreen";
import { SignInCodeScreen } from "../../modules/auth/screens/SignInCodeScreen";
import { SignInScreen } from "../../modules/auth/screens/SignInScreen";
import { TemporaryPasswordScreen } from "../../modules/auth/screens/TemporaryPasswordScreen";
import { LiabilityDetailScreen } from "../../modules/banking/screens/LiabilityDetailScreen";
import { MyBankScreen } from "../../modules/banking/screens/MyBankScreen";
import { BudgetEntriesScreen } from "../../modules/budget/screens/BudgetEntriesScreen";
import { BudgetEntryScreen } from "../../modules/budget/screens/BudgetEntryScreen";
import { BudgetProductsScreen } from "../../modules/budget/screens/BudgetProductsScreen";
import { MoveEntriesScreen } from "../../modules/budget/screens/MoveEntriesScreen";
import { CardLoanScreen } from "../../modules/cardLoan/screens/CardLoanScreen";
import { ContactScreen } from "../../modules/contact/screens/ContactScreen";
import { TicketsScreen } from "../../modules/contact/screens/TicketsScreen";
import { FieldImportScreen } from "../../modules/fieldImport/screens/FieldImportScreen";
import { FieldDetailScreen } from "../../modules/fields/screens/FieldDetailScreen";
import { FieldEditorScreen } from "../../modules/fields/screens/FieldEditorScreen";
import { CompareFieldsScreen } from "../../modules/imagery/screens/CompareFieldsScreen";
import { InsuranceScreen } from "../../modules/insurance/screens/InsuranceScreen";
import { PolicyDetailScreen } from "../../modules/insurance/screens/PolicyDetailScreen";
import { DrawdownResultScreen } from "../../modules/loans/screens/DrawdownResultScreen";
import { DrawdownsScreen } from "../../modules/loans/screens/DrawdownsScreen";
import { DrawLoanScreen } from "../../modules/loans/screens/DrawLoanScreen";
import { LoanApplicationScreen } from "../../modules/loans/screens/LoanApplicationScreen";
import { LoanApplicationsScreen } from "../../modules/loans/screens/LoanApplicationsScreen";
import { PriceDetailScreen } from "../../modules/markets/screens/PriceDetailScreen";
import { MerchantMapScreen } from "../../modules/merchants/screens/MerchantMapScreen";
import { ArticleScreen } from "../../modules/news/screens/ArticleScreen";
import { NewsScreen } from "../../modules/news/screens/NewsScreen";
import { NoteEditorScreen } from "../../modules/notes/screens/NoteEditorScreen";
import { PrivacyNoticeScreen } from "../../modules/settings/screens/PrivacyNoticeScreen";
import { SettingsScreen } from "../../modules/settings/screens/SettingsScreen";
import { SyncStatusScreen } from "../../modules/sync/screens/SyncStatusScreen";
import { UsefulInfoScreen } from "../../modules/usefulInfo/screens/UsefulInfoScreen";
import type { RootStackParamList } from "../../shared/navigation/routes";
import { renderGuardedScreen } from "./RouteGuard";
import { TabNavigator } from "./TabNavigator";

const RootStack = createNativeStackNavigator<RootStackParamList>();

// On iOS 26, a rightward drag on a chart or a map would otherwise close the screen.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootStackNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderGuardedScreen}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ animation: "slide_from_bottom", gestureEnabled: false }}
      />
      <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
      <RootStack.Screen name="TemporaryPassword" component={TemporaryPasswordScreen} />
      <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <RootStack.Screen name="CardLoan" component={CardLoanScreen} />
      <RootStack.Screen name="MerchantMap" component={MerchantMapScreen} />
      <RootStack.Screen name="Insurance" component={InsuranceScreen} />
      <RootStack.Screen name="PolicyDetail" component={PolicyDetailScreen} />
      <RootStack.Screen name="MyBank" component={MyBankScreen} />
      <RootStack.Screen name="LiabilityDetail" component={LiabilityDetailScreen} />
      <RootStack.Screen name="DrawLoan" component={DrawLoanScreen} />
      <RootStack.Screen name="DrawdownResult" component={DrawdownResultScreen} />
      <RootStack.Screen name="Drawdowns" component={DrawdownsScreen} />
      <RootStack.Screen name="LoanApplication" component={LoanApplicationScreen} />
      <RootStack.Screen name="LoanApplications" component={LoanApplicationsScreen} />
      <RootStack.Screen name="FieldEditor" component={FieldEditorScreen} />
      <RootStack.Screen name="FieldDetail" component={FieldDetailScreen} />
      <RootStack.Screen name="FieldImport" component={FieldImportScreen} />
      <RootStack.Screen name="CompareFields" component={CompareFieldsScreen} />
      <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <RootStack.Screen name="BudgetEntry" component={BudgetEntryScreen} />
      <RootStack.Screen name="BudgetEntries" component={BudgetEntriesScreen} />
      <RootStack.Screen name="BudgetProducts" component={BudgetProductsScreen} />
      <RootStack.Screen name="MoveEntries" component={MoveEntriesScreen} />
      <RootStack.Screen name="PriceDetail" component={PriceDetailScreen} />
      <RootStack.Screen name="News" component={NewsScreen} />
      <RootStack.Screen name="Article" component={ArticleScreen} />
      <RootStack.Screen name="UsefulInfo" component={UsefulInfoScreen} />
      <RootStack.Screen name="Contact" component={ContactScreen} />
      <RootStack.Screen name="Tickets" component={TicketsScreen} />
    </RootStack.Navigator>
  );
}
