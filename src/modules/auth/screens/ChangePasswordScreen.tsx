import type { ScreenProps } from "../../../shared/navigation/routes";
import { PasswordChangeForm } from "../components/PasswordChangeForm";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  return <PasswordChangeForm kind="permanent" onChanged={navigation.goBack} />;
}
