import { Link, type ExternalPathString } from 'expo-router';
import type { Token, Tokens } from 'marked';
import { Fragment, type ReactNode } from 'react';
import { Linking, Text as Span } from 'react-native';
import { isSafeLink } from '@/domain/posts';
import { t } from '@/i18n';
import { toast } from '@/store/feedback';

const EMPHASES = { strong: 'font-bold', em: 'italic', del: 'line-through' };

function OutsideLink({ href, raw, tokens }: Tokens.Link): ReactNode {
  if (!isSafeLink(href)) return raw;
  return (
    <Link
      href={href as ExternalPathString}
      onPress={(event) => {
        // Left to itself, a link says nothing on a device with no app for it.
        event.preventDefault();
        Linking.openURL(href).catch(() => toast(t('advice.linkFailed', { link: href })));
      }}
    >
      <Span className="font-semibold text-accent underline">
        <Spans tokens={tokens} />
      </Span>
    </Link>
  );
}

function drawSpan(token: Token): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Span className={EMPHASES[token.type]}>
          <Spans tokens={token.tokens} />
        </Span>
      );
    case 'link':
      return <OutsideLink {...(token as Tokens.Link)} />;
    case 'codespan':
      return <Span className="font-mono">{token.text}</Span>;
    case 'escape':
      return (token as Tokens.Escape).text;
    case 'br':
      return '\n';
    default:
      return token.raw;
  }
}

/** The words of one block. They take their size and colour from the `Text` around them. */
export function Spans({ tokens = [] }: { tokens?: Token[] }): ReactNode {
  return tokens.map((token, index) => <Fragment key={index}>{drawSpan(token)}</Fragment>);
}
