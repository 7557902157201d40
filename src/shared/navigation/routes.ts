import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Coordinate } from "../utils/geometry";
import type { ModuleId } from "./moduleIds";

export type FieldDetailTab =
  "health" | "problems" | "waterStress" | "disease" | "weather" | "operations" | "notes";

export type TabParamList = {
  Home: undefined;
  Fields: undefined;
  Budget: undefined;
  Markets: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  SignInCode: undefined;
  TemporaryPassword: undefined;
  ForgotPassword: undefined;
  ChangePassword: undefined;

  Settings: undefined;
  PrivacyNotice: undefined;
  SyncStatus: undefined;

  CardLoan: undefined;
  MerchantMap: { merchantId: string } | undefined;
  Insurance: undefined;
  PolicyDetail: { policyId: string };

  MyBank: undefined;
  LiabilityDetail: { liabilityId: string };
  DrawLoan: { offerId: string };
  DrawdownResult: { drawdownId: string };
  Drawdowns: undefined;
  LoanApplication: undefined;
  LoanApplications: undefined;

  FieldEditor: { fieldId: string } | undefined;
  FieldImport: undefined;
  FieldDetail: { fieldId: string; tab?: FieldDetailTab };
  CompareFields: undefined;

  NoteEditor: { fieldId: string; noteId?: string; location?: Coordinate };

  BudgetEntry: { entryId: string } | undefined;
  BudgetEntries: undefined;
  BudgetProducts: undefined;
  MoveEntries: { productId: string };

  PriceDetail: { category: string; itemId: string };

  News: undefined;
  Article: { newsId: string };
  UsefulInfo: undefined;
  /** `moduleId` preselects the message's topic. */
  Contact: { moduleId: ModuleId } | undefined;
  Tickets: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
