import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../../ui/Screen';
import { SyncBanner } from '../common/SyncBanner';
import { SearchField } from './SearchField';
import { SearchPrompt } from './SearchPrompt';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }) {
  const [query, setQuery] = useState('');
  // The results render after the field, so that typing never waits for them.
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <Screen>
      <SearchField query={query} onChange={setQuery} onBack={() => navigation.goBack()} />
      <SyncBanner />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {deferredQuery === '' ? (
          <SearchPrompt onSearch={setQuery} />
        ) : (
          <SearchResults query={deferredQuery} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
