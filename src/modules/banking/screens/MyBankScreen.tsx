export function MyBankScreen() {
  return null;
}
