import { useRef } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { ChevronLeftIcon, SearchIcon, XIcon } from '../../ui/icons';
import { PlainInput } from '../../ui/TextField';
import { fonts, radii, sizes } from '../../ui/theme';
import { createThemedStyles, useColors } from '../../ui/useTheme';

export function SearchField({ query, onChange, onBack }) {
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef(null);

  function clearQuery() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeftIcon} label="Back" size={26} onPress={onBack} />
      <View style={styles.field}>
        <SearchIcon size={18} color={colors.textMuted} />
        <PlainInput
          ref={inputRef}
          role="searchbox"
          label="Search tasks and projects"
          placeholder="Search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon={XIcon}
            label="Clear search"
            color="textMuted"
            size={18}
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingVertical: 3,
    paddingLeft: 4,
    paddingRight: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
  },
  field: {
    flex: 1,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 8,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
