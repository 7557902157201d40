export function TemporaryPasswordScreen() {
  return null;
}
