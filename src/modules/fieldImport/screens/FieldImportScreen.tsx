export function FieldImportScreen() {
  return null;
}
