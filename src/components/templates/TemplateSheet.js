export function TemplateSheet() {
  return null;
}
