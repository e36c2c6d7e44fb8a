import { Asset } from 'expo-asset';
import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { manualAsset } from '@/assets/manual';
import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

import { isVideo, useManualLink } from '../useManualLink';
import { Words } from './Words';

/** A page's headings, paragraphs, pictures, lists and tables. */
export function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <AppText role="heading" variant={token.depth > 2 ? 'cardTitle' : 'section'} style={styles.heading}>
          <Words tokens={token.tokens} />
        </AppText>
      );
    case 'paragraph':
    case 'text':
      return <Paragraph tokens={token.tokens ?? []} />;
    case 'blockquote':
      return <Blocks tokens={token.tokens} />;
    case 'code':
      return <AppText style={styles.card}>{token.text}</AppText>;
    case 'list':
      return token.items.map((item, index) => (
        <ListItem key={index} item={item} mark={token.ordered ? `${Number(token.start) + index}.` : '•'} />
      ));
    case 'table':
      return <Table table={token} />;
    default:
      return null;
  }
}

const isPicture = (token: Token): token is Tokens.Image => token.type === 'image';

function Paragraph({ tokens }: { tokens: Token[] }): ReactElement {
  const words = tokens.filter((token) => !isPicture(token));
  return (
    <>
      {words.length > 0 && (
        <AppText tone="sheetText" style={styles.prose}>
          <Words tokens={words} />
        </AppText>
      )}
      {tokens.filter(isPicture).map(({ href, text }) => {
        const source = manualAsset(href);
        const { width, height } = Asset.fromModule(source);
        const aspectRatio = (width ?? 1) / (height ?? 1);
        return (
          <View key={href} style={[styles.picture, { aspectRatio }]}>
            <Image accessible aria-label={text} source={source} resizeMode="contain" style={styles.whole} />
          </View>
        );
      })}
    </>
  );
}

function ListItem({ item, mark }: { item: Tokens.ListItem; mark: string }): ReactElement {
  const words = item.tokens.length === 1 ? ((item.tokens[0] as Tokens.Text).tokens ?? []) : [];
  if (words.length === 1 && words[0].type === 'link') return <LinkRow link={words[0] as Tokens.Link} />;
  return (
    <View style={styles.item}>
      <AppText tone="label" style={styles.prose}>
        {mark}
      </AppText>
      <View style={styles.fill}>
        <Blocks tokens={item.tokens} />
      </View>
    </View>
  );
}

/** A list item that is only a link is made large enough for a glove. */
function LinkRow({ link }: { link: Tokens.Link }): ReactElement {
  const open = useManualLink(link);
  return (
    <Tappable role="link" aria-label={link.text} onPress={open} style={[styles.card, styles.linkRow]}>
      <Icon name={isVideo(link) ? 'play-circle' : 'document-text-outline'} size={24} tone="accent" />
      <AppText variant="cardTitle" style={styles.fill}>
        {link.text}
      </AppText>
      <Icon name="chevron-forward" size={20} tone="label" />
    </Tappable>
  );
}

/** Columns of prose do not fit a phone, so each row is a card, led by its first cell. */
function Table({ table: { header, rows } }: { table: Tokens.Table }): ReactNode {
  return rows.map((cells, row) => (
    <View key={row} style={styles.card}>
      {cells.map(
        (cell, column) =>
          cell.text !== '' && (
            <AppText
              key={column}
              variant={column === 0 ? 'strong' : 'body'}
              tone={column === 0 ? 'text' : 'sheetText'}
              style={styles.prose}
            >
              {column > 0 && header[column].text !== '' && (
                <AppText tone="label">{header[column].text}: </AppText>
              )}
              <Words tokens={cell.tokens} />
            </AppText>
          ),
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  heading: { paddingTop: size.gap },
  prose: { lineHeight: 22 },
  fill: { flex: 1, gap: 6 },
  item: { flexDirection: 'row', gap: 8 },
  card: { padding: size.gap, gap: 2, borderRadius: size.radius, backgroundColor: palette.card },
  linkRow: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: size.gap },
  picture: {
    width: '80%',
    maxWidth: 360,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: palette.label,
  },
  whole: { width: '100%', height: '100%' },
});
