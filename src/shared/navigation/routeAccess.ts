import type { RootStackParamList, TabParamList } from "./routes";

export type RouteName = keyof RootStackParamList | keyof TabParamList;

/** `localData` needs a sign-in or "Continue offline"; `signedIn` needs a server session. */
export type AccessLevel = "public" | "localData" | "signedIn";

export const ROUTE_ACCESS: Record<RouteName, AccessLevel> = {
  Tabs: "public",
  Home: "public",
  Markets: "public",
  More: "public",
  SignIn: "public",
  SignInCode: "public",
  TemporaryPassword: "public",
  ForgotPassword: "public",
  Settings: "public",
  PrivacyNotice: "public",
  PriceDetail: "public",
  News: "public",
  Article: "public",
  UsefulInfo: "public",
  Contact: "public",

  Fields: "localData",
  FieldEditor: "localData",
  FieldDetail: "localData",
  CompareFields: "localData",
  NoteEditor: "localData",
  Budget: "localData",
  BudgetEntry: "localData",
  BudgetEntries: "localData",
  BudgetProducts: "localData",
  MoveEntries: "localData",
  SyncStatus: "localData",

  FieldImport: "signedIn",
  CardLoan: "signedIn",
  MerchantMap: "signedIn",
  MyBank: "signedIn",
  LiabilityDetail: "signedIn",
  DrawLoan: "signedIn",
  DrawdownResult: "signedIn",
  Drawdowns: "signedIn",
  LoanApplication: "signedIn",
  LoanApplications: "signedIn",
  Insurance: "signedIn",
  PolicyDetail: "signedIn",
  Tickets: "signedIn",
  ChangePassword: "signedIn",
};
