import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fonts, palette } from '@/assets/theme';

import { useManualLink } from '../useManualLink';

/** The inside of a paragraph, heading or cell. It takes its size from the AppText around it. */
export function Words({ tokens }: { tokens: Token[] }): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => {
    switch (token.type) {
      case 'strong':
      case 'em':
        return (
          <Text key={index} style={styles.strong}>
            <Words tokens={token.tokens} />
          </Text>
        );
      case 'codespan':
        return (
          <Text key={index} style={styles.typed}>
            {token.text}
          </Text>
        );
      case 'link':
        return <Link key={index} link={token} />;
      case 'br':
        return '\n';
      default:
        return 'text' in token ? token.text.replace(/\n/g, ' ') : null;
    }
  });
}

function Link({ link }: { link: Tokens.Link }): ReactElement {
  const open = useManualLink(link);
  return (
    <Text role={open && 'link'} onPress={open} style={open && styles.link}>
      <Words tokens={link.tokens} />
    </Text>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.semibold, color: palette.text },
  typed: { backgroundColor: palette.card, color: palette.text },
  link: { color: palette.accent, textDecorationLine: 'underline' },
});
