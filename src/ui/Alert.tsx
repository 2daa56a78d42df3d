import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** An error message, which screen readers speak as it appears. Nothing if there is none. */
export function Alert({ message }: { message?: string | null }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon name="alert" colour="danger" size={19} />
      <Text role="alert" kind="label" colour="danger" style={{ flex: 1 }}>
        {message}
      </Text>
    </Row>
  );
}
