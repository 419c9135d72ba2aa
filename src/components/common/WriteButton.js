import { useWriteGuard } from '../../hooks/useWriteGuard';
import { Button } from '../../ui/Button';

/** A `Button` that begins an edit. In read-only mode it looks disabled and opens the Paywall. */
export function WriteButton({ onPress, ...buttonProps }) {
  const { isReadOnly, guardWrite } = useWriteGuard();
  return <Button {...buttonProps} isLocked={isReadOnly} onPress={guardWrite(onPress)} />;
}
