import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/Glyph/Glyph';
import { GlyphButton } from '@/components/GlyphButton/GlyphButton';
import { TextField } from '@/components/TextField/TextField';
import { browsingWording } from '@/constants/wording/browsing';
import { useTypedText } from '@/hooks/search/useTypedText';

const wording = browsingWording.search;

export function SearchField(): ReactNode {
  const [text, setText] = useTypedText();
  return (
    <TextField
      testID="search-field"
      label={wording.field}
      placeholder={wording.field}
      value={text}
      enterKeyHint="search"
      before={<Glyph name="search-outline" size={20} tone="quiet" />}
      after={
        text !== '' && (
          <GlyphButton
            label={wording.clearText}
            glyph="close-circle"
            tone="quiet"
            onPress={() => setText('')}
          />
        )
      }
      style={styles.field}
      onChangeText={setText}
    />
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: 10 } });
