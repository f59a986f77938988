import { Box } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import type { Space, Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface CardProps {
  /** Colours the border. */
  tone?: Tone;
  gap?: Space;
  /** For a card of rows that bring their own vertical padding. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ tone, gap = 'md', isFlush, children }: CardProps): ReactNode {
  return (
    <Box
      bg="$surface"
      borderColor={`$${tone ?? 'border'}`}
      borderWidth={1}
      borderRadius="$card"
      paddingHorizontal={14}
      paddingVertical={isFlush ? '$xs' : 14}
      gap={isFlush ? '$none' : `$${gap}`}
    >
      {children}
    </Box>
  );
}

interface CardHeaderProps {
  icon: IconSource;
  title: string;
  action?: ButtonProps;
}

export function CardHeader({ icon, title, action }: CardHeaderProps): ReactNode {
  return (
    <Row>
      <Icon icon={icon} size="sm" color="accent" />
      <Text role="heading" variant="rowTitle" isFlexible>
        {title}
      </Text>
      {action && <Button variant="text" size="inline" {...action} />}
    </Row>
  );
}
