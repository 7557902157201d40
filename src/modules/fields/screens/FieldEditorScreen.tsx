export function FieldEditorScreen() {
  return null;
}
