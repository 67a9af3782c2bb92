import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { QUERY_MAX_LENGTH } from '../../../../rules/search.js';
import IconButton from '../../components/IconButton';
import SearchBar, { SEARCH_PROMPT } from '../../components/SearchBar';
import { colors, sizes, typography } from '../../styles';

const SearchField = ({ text, onChange, onSubmit }) => {
  const input = useRef(null);
  const onScreen = useIsFocused();
  const [focused, setFocused] = useState(false);

  const focusIfEmpty = useEffectEvent(() => text === '' && input.current.focus());
  useEffect(() => {
    if (onScreen) focusIfEmpty();
  }, [onScreen]);

  const handleClear = () => {
    onChange('');
    input.current.focus();
  };

  return (
    <SearchBar focused={focused}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search products"
        placeholder={SEARCH_PROMPT}
        placeholderTextColor={colors.secondaryOnTint}
        value={text}
        maxLength={QUERY_MAX_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color={colors.secondary}
          onPress={handleClear}
        />
      )}
    </SearchBar>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default SearchField;
