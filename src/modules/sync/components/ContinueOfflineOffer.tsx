export function ContinueOfflineOffer() {
  return null;
}
