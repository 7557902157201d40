import { useReplaceTemporaryPassword } from "../../../domain/auth/useChangePassword";
import { useLeaveSignIn } from "../../../domain/auth/useLeaveSignIn";
import { PasswordChangeForm } from "../components/PasswordChangeForm";

export function TemporaryPasswordScreen() {
  const mutation = useReplaceTemporaryPassword();
  const { goToHome } = useLeaveSignIn();
  return <PasswordChangeForm variant="temporary" mutation={mutation} onChanged={goToHome} />;
}
