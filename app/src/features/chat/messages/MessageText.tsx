import type { Mention } from '@friends/core/chat/rows';
import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Link } from '../../../ui/Link';
import { Text } from '../../../ui/Text';
import type { Color } from '../../../ui/theme';
import { textParts } from './textParts';

interface MessageTextProps {
  text: string;
  mentions?: Mention[];
  ink: Color;
  style: TextStyle;
}

export const MessageText = memo(function MessageText({
  text,
  mentions,
  ink,
  style,
}: MessageTextProps): ReactNode {
  return (
    <Text variant="message" color={ink} style={style}>
      {textParts(text, mentions).map((part, index) => {
        if (part.href)
          return (
            <Link key={index} href={part.href}>
              {part.text}
            </Link>
          );
        if (!part.isMention) return part.text;
        return (
          <Text key={index} variant="message" weight="bold" color={ink === 'text' ? 'accentText' : ink}>
            {part.text}
          </Text>
        );
      })}
    </Text>
  );
});
