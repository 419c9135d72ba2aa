import { useWriteGuard } from '../../hooks/useWriteGuard';
import { LockIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/useTheme';

/**
 * A row that opens the editor of one field. In read-only mode it shows a lock and is not dimmed,
 * because its value must stay legible. `badge` replaces the text of `value`.
 */
export function FieldRow({ label, value, badge, onPress, ...rowProps }) {
  const colors = useColors();
  const { isReadOnly, guardWrite } = useWriteGuard();
  return (
    <ListRow
      label={label}
      aria-label={label}
      aria-valuetext={value ?? rowProps.caption}
      value={badge ? undefined : value}
      badge={badge}
      trailing={isReadOnly && <LockIcon size={16} color={colors.edge} />}
      hasChevron={!isReadOnly}
      onPress={guardWrite(onPress)}
      {...rowProps}
    />
  );
}
