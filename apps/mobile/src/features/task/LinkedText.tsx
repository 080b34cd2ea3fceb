import { type ExternalPathString, Link } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useTheme } from '@/theme';

import { splitLinks } from './splitLinks';

/** What a person wrote, as plain text but for its web addresses. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Text selectable>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Link
            key={index}
            href={part.text as ExternalPathString}
            target="_blank"
            rel="noopener noreferrer"
            style={[styles.link, { color: colors.info }]}
          >
            {part.text}
          </Link>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
