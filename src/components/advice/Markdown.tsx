import { lexer, type Token, type Tokens } from 'marked';
import { Fragment, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { isCataloguePath } from '@/domain/posts';
import { RowGroup } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Spans } from './MarkdownSpans';

function isPicture(token: Token): token is Tokens.Image {
  return token.type === 'image' && isCataloguePath((token as Tokens.Image).href);
}

function Picture({ href, text }: Tokens.Image): ReactNode {
  return (
    <View className="gap-1.5 py-1">
      <Photo
        full
        bucket="catalogue"
        path={href}
        fallback="bouquet"
        className="aspect-[4/3] w-full rounded-card"
      />
      {!!text && <Text variant="caption">{text}</Text>}
    </View>
  );
}

/** A picture can't sit inside a line of text, so the words break around it. */
function Paragraph({ tokens = [] }: { tokens?: Token[] }): ReactNode {
  const picture = tokens.find(isPicture);
  if (picture) {
    const place = tokens.indexOf(picture);
    return (
      <>
        <Paragraph tokens={tokens.slice(0, place)} />
        <Picture {...picture} />
        <Paragraph tokens={tokens.slice(place + 1)} />
      </>
    );
  }
  if (tokens.every(({ raw }) => !raw.trim())) return null;
  return (
    <Text variant="large" selectable className="leading-[27px]">
      <Spans tokens={tokens} />
    </Text>
  );
}

function ItemList({ items, ordered, start }: Tokens.List): ReactNode {
  return (
    <View role="list" className="gap-2">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text
            aria-hidden={!ordered}
            variant="section"
            tone="accent"
            className="min-w-5 text-center leading-[27px]"
          >
            {ordered ? `${Number(start) + index}.` : '•'}
          </Text>
          <View className="flex-1 gap-2">
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Table({ header, rows }: Tokens.Table): ReactNode {
  return (
    <RowGroup>
      {[header, ...rows].map((cells, row) => (
        <View
          key={row}
          className={twJoin('flex-row gap-3 px-3.5 py-2.5', row === 0 && 'bg-sunken')}
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              variant={row === 0 ? 'strong' : 'body'}
              className="flex-1"
              style={{ textAlign: cell.align ?? 'left' }}
            >
              <Spans tokens={cell.tokens} />
            </Text>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

function drawBlock(token: Token): ReactNode {
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return <Paragraph tokens={token.tokens} />;
    case 'html':
      return <Paragraph tokens={[{ ...token, raw: token.raw.trim() }]} />;
    case 'heading':
      return (
        <Text
          variant="section"
          level={2}
          className={twJoin(
            '-mb-1.5 mt-2',
            token.depth <= 2 && 'text-[21px] font-extrabold leading-[27px]',
          )}
        >
          <Spans tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return <ItemList {...(token as Tokens.List)} />;
    case 'table':
      return <Table {...(token as Tokens.Table)} />;
    case 'blockquote':
      return (
        <View className="gap-3 rounded-card bg-accent-soft p-4">
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'code':
      return (
        <Text variant="mono" selectable className="rounded-input bg-sunken p-4">
          {token.text}
        </Text>
      );
    case 'hr':
      return <View className="my-2 h-px bg-line" />;
    default:
      return null;
  }
}

function Blocks({ tokens = [] }: { tokens?: Token[] }): ReactNode {
  return tokens.map((token, index) => <Fragment key={index}>{drawBlock(token)}</Fragment>);
}

/** A post's body. HTML, unsafe links and pictures from outside the catalogue show as they were typed. */
export function Markdown({ text }: { text: string }): ReactNode {
  // People who press Return once expect a new line.
  const tokens = useMemo(() => lexer(text, { gfm: true, breaks: true }), [text]);
  return (
    <View className="gap-4">
      <Blocks tokens={tokens} />
    </View>
  );
}
