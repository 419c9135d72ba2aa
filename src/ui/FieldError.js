import { AppText } from './AppText';

export function FieldError({ message, style }) {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="captionStrong"
      color="danger"
      style={style}
    >
      {message}
    </AppText>
  );
}
