import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../../ui/layout';

const MIN_FIELD_WIDTH = 136;

/** Places fields side by side, and stacks them when the system's text size is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (field) => field && <View style={style}>{field}</View>)}
    </Row>
  );
}
