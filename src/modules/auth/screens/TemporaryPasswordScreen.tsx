import { useLeaveSignIn } from "../../../domain/auth/useLeaveSignIn";
import { PasswordChangeForm } from "../components/PasswordChangeForm";

export function TemporaryPasswordScreen() {
  const { goToHome } = useLeaveSignIn();
  return <PasswordChangeForm kind="temporary" onChanged={goToHome} />;
}
