import { useChangePassword } from "../../../domain/auth/useChangePassword";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { PasswordChangeForm } from "../components/PasswordChangeForm";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const mutation = useChangePassword();
  return (
    <PasswordChangeForm variant="permanent" mutation={mutation} onChanged={navigation.goBack} />
  );
}
