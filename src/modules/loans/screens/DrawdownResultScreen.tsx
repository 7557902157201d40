export function DrawdownResultScreen() {
  return null;
}
